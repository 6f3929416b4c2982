// The emulator does not enforce composite indexes, but it reports those that queries needed. Run after the tests.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { EMULATOR_PROJECT_ID, LOCAL_EMULATORS } from '../../dev/emulatorConfig';
import indexConfig from '../../firestore.indexes.json';

async function fetchRequiredIndexes() {
  const project = `projects/${EMULATOR_PROJECT_ID}`;
  const response = await fetch(
    `http://${LOCAL_EMULATORS.host}:${LOCAL_EMULATORS.firestorePort}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports } = await response.json();

  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1);
}

async function main() {
  const requiredIndexes = await fetchRequiredIndexes();
  const missingIndexes = requiredIndexes.filter(
    (required) => !indexConfig.indexes.some((declared) => isDeepStrictEqual(declared, required)),
  );

  assert.ok(requiredIndexes.length > 0, 'The emulator reported no composite query, expected at least one.');
  assert.ok(missingIndexes.length === 0, `Add to firestore.indexes.json: ${JSON.stringify(missingIndexes)}`);
  console.log(`firestore.indexes.json declares all ${requiredIndexes.length} composite indexes that the tests needed.`);
}

void main();
