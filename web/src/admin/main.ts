import { createFirebaseServices } from '@kezek/app/src/adapters/createFirebaseServices';
import { browserSessionPersistence } from 'firebase/auth';
import { renderAdminConsole } from './renderAdminConsole';

const firebaseOptions = {
  apiKey: import.meta.env.VITE_FIREBASE_API_KEY,
  projectId: import.meta.env.VITE_FIREBASE_PROJECT_ID,
};

// The console often runs on a shared office computer, so a session ends with its browser tab.
renderAdminConsole(createFirebaseServices(firebaseOptions, browserSessionPersistence));
