rules_version = '2';

// Clients write only their own preferences and the read flag of their own notifications; every other
// write is a server command. A collection with no match block is server-only.
// The read conditions mirror COLLECTION_READERS in domain/src/collections.ts; tests/rules compares the two.
service cloud.firestore {
  match /databases/{database}/documents/businesses/{businessId} {
    function getBusiness() {
      return get(/databases/$(database)/documents/businesses/$(businessId)).data;
    }

    function hasCurrentSession() {
      let employee = get(/databases/$(database)/documents/businesses/$(businessId)/employees/$(request.auth.uid)).data;
      return employee.isActive && employee.sessionVersion == request.auth.token.sessionVersion;
    }

    function isEmployee() {
      return request.auth != null && request.auth.token.businessId == businessId && hasCurrentSession();
    }

    function isOwner(employeeId) {
      return request.auth.uid == employeeId;
    }

    function hasRole(roles) {
      return request.auth.token.roles.hasAny(roles);
    }

    function canUseModule(moduleName) {
      return isEmployee() && moduleName in getBusiness().enabledModules;
    }

    function isManager() {
      return hasRole(['manager', 'admin']);
    }

    function isWaiter() {
      return hasRole(['waiter', 'manager', 'admin']);
    }

    function canReadMenu() {
      return canUseModule('orders') && (isWaiter() || hasRole(['cook']));
    }

    function isAvailableToCourier(record) {
      return hasRole(['courier']) && (record.courierId == null || isOwner(record.courierId));
    }

    function canCheckPasses() {
      return canUseModule('passes') && hasRole(['security']);
    }

    function canReadThread(threadType) {
      return (threadType == 'request' && canUseModule('requests'))
        || (threadType in ['booking', 'client'] && canUseModule('bookings'))
        || (threadType == 'visit' && canCheckPasses());
    }

    function isValidPreferences(preferences) {
      return preferences.keys().hasOnly(['locale', 'lastSection', 'siteRemindersOn', 'keepScreenOn'])
        && preferences.get('locale', 'ru') in ['ru', 'kk', 'en', 'zh']
        && preferences.get('lastSection', '') is string
        && preferences.get('lastSection', '').size() <= 32
        && preferences.get('siteRemindersOn', false) is bool
        && preferences.get('keepScreenOn', false) is bool;
    }

    allow get: if isEmployee();

    // Accounts
    match /employees/{employeeId} {
      allow read: if isEmployee() && (hasRole(['admin']) || isOwner(employeeId));
    }
    match /staffProfiles/{employeeId} {
      allow read: if isEmployee();
    }
    match /preferences/{employeeId} {
      allow read: if isEmployee() && isOwner(employeeId);
      allow create, update: if isEmployee() && isOwner(employeeId) && isValidPreferences(request.resource.data);
    }
    match /notifications/{id} {
      allow read: if isEmployee() && isOwner(resource.data.employeeId);
      allow update: if isEmployee() && isOwner(resource.data.employeeId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    // Orders and calls
    match /tables/{id} {
      allow read: if (canUseModule('orders') || canUseModule('calls')) && isWaiter();
    }
    match /stations/{id} {
      allow read: if canReadMenu();
    }
    match /categories/{id} {
      allow read: if canReadMenu();
    }
    match /dishes/{id} {
      allow read: if canReadMenu();
    }
    match /orders/{id} {
      allow read: if canReadMenu()
        || (canUseModule('orders') && resource.data.source == 'delivery' && isAvailableToCourier(resource.data));
    }
    match /deliveries/{id} {
      allow read: if canUseModule('orders') && (isManager() || isAvailableToCourier(resource.data));
    }
    match /bills/{id} {
      allow read: if canUseModule('orders') && isWaiter();
    }
    match /salesSummaries/{date} {
      allow read: if canUseModule('orders') && isManager();
    }
    match /calls/{id} {
      allow read: if canUseModule('calls') && isWaiter();
    }

    // Time, sites and checklists
    match /shifts/{id} {
      allow read: if canUseModule('time') && (isManager() || isOwner(resource.data.employeeId));
    }
    match /timeMarks/{id} {
      allow read: if canUseModule('time') && (isManager() || isOwner(resource.data.employeeId));
    }
    match /checkPoints/{id} {
      allow read: if canUseModule('time') && isManager();
    }
    match /sites/{id} {
      allow read: if canUseModule('time') || canUseModule('checklists');
    }
    match /checklistTemplates/{id} {
      allow read: if canUseModule('checklists') && hasRole(['inspector', 'admin']);
    }
    match /checklistSummaries/{date} {
      allow read: if canUseModule('checklists') && hasRole(['inspector', 'admin']);
    }
    match /checklists/{id} {
      allow read: if canUseModule('checklists');
    }
    match /checklistRuns/{id} {
      allow read: if canUseModule('checklists');
    }

    // Front of house
    match /queueServices/{id} {
      allow read: if canUseModule('queue') && hasRole(['queue_operator', 'queue_supervisor', 'admin']);
    }
    match /windows/{id} {
      allow read: if canUseModule('queue') && hasRole(['queue_operator', 'queue_supervisor', 'admin']);
    }
    match /tickets/{id} {
      allow read: if canUseModule('queue') && hasRole(['queue_operator', 'queue_supervisor']);
    }
    match /requestTypes/{id} {
      allow read: if canUseModule('requests');
    }
    match /requests/{id} {
      allow read: if canUseModule('requests');
    }
    match /bookings/{id} {
      allow read: if canUseModule('bookings');
    }
    match /visitPasses/{id} {
      allow read: if canCheckPasses();
    }
    match /threads/{id} {
      allow read: if canReadThread(resource.data.threadType);
    }
    match /messages/{id} {
      allow read: if canReadThread(resource.data.threadType);
    }

    // Tasks
    match /taskMirrors/{id} {
      allow read: if canUseModule('tasks') && isOwner(resource.data.employeeId);
    }
    match /tasks/{id} {
      allow read: if canUseModule('tasks') && isOwner(resource.data.employeeId);
    }
  }
}
