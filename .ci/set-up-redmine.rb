# Configures an empty Redmine as the JSON file in ARGV[0] describes, and prints the administrator's API key.
configuration = JSON.parse(File.read(ARGV.fetch(0)))

Redmine::DefaultData::Loader.load('en')
Setting.rest_api_enabled = '1'
Setting.notified_events = []

IssueCustomField.create!(name: 'Place', field_format: 'string', is_for_all: true, trackers: Tracker.all)
project = Project.create!(configuration['project'].merge('is_public' => false))

configuration['roles'].each do |attributes|
  Role.create!(attributes).copy_workflow_rules(Role.find_by!(name: 'Developer'))
end

configuration['users'].each do |attributes|
  firstname, lastname = attributes['name'].split
  login = attributes['login']
  user = User.create!(login: login, firstname: firstname, lastname: lastname, mail: "#{login}@example.com")
  Member.create!(project: project, principal: user, roles: Role.where(name: attributes['role'])) if attributes['role']
  user.lock! if attributes['isLocked']
end

administrator = User.find_by!(login: 'admin')
administrator.update!(password: SecureRandom.hex(16), must_change_passwd: false)
puts administrator.api_key
