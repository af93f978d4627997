import { createDeleteCloudDataHandler } from '../../../functions/auth/createDeleteCloudDataHandler';

function createHandler({ failingStep } = {}) {
  const completedSteps = [];
  const createStep = (stepName) => async () => {
    if (stepName === failingStep) throw new Error(`${stepName} failed`);
    completedSteps.push(stepName);
  };
  const handleDeleteCloudData = createDeleteCloudDataHandler({
    auth: { deleteUser: createStep('user') },
    firestore: {
      doc: () => ({ delete: createStep('profile') }),
      recursiveDelete: createStep('records'),
    },
  });
  return { deleteCloudData: () => handleDeleteCloudData({ auth: { uid: 'a' } }), completedSteps };
}

test('deletes the profile first and the Auth user last', async () => {
  const { deleteCloudData, completedSteps } = createHandler();
  await deleteCloudData();
  expect(completedSteps).toEqual(['profile', 'records', 'user']);
});

test('keeps the Auth user for a retry when deleting the records fails', async () => {
  const { deleteCloudData, completedSteps } = createHandler({ failingStep: 'records' });
  await expect(deleteCloudData()).rejects.toThrow('records failed');
  expect(completedSteps).not.toContain('user');
});

test('reports a failure to delete the Auth user', async () => {
  const { deleteCloudData } = createHandler({ failingStep: 'user' });
  await expect(deleteCloudData()).rejects.toThrow('user failed');
});
