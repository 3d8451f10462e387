import { runInSlices } from '@Screens/FileImport/runInSlices';

function* createEndlessSteps() {
  for (;;) yield 0.5;
}

test('long work reports its progress, and stops when it is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  expect(await runInSlices(createEndlessSteps(), controller.signal, onProgress)).toBeNull();
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
