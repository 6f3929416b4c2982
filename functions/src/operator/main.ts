import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { requireSetting } from './operatorCommand';
import { runOperatorCommand } from './runOperatorCommand';

/** Authenticates with the operator's application default credentials. */
function connectToFirestore(): Firestore {
  return getFirestore(
    initializeApp({ projectId: requireSetting('GOOGLE_CLOUD_PROJECT', process.env.GOOGLE_CLOUD_PROJECT) }),
  );
}

runOperatorCommand(process.argv.slice(2), connectToFirestore).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
