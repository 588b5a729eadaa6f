import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPart } from '../../test/render';
import { confirm } from './confirm';
import { Sheet } from './sheet';

test('a question is asked once, from the sheet on top, and gives the answer', async () => {
  await renderPart(<Sheet visible title="Vehicle" onClose={() => {}} />);
  let answer: Promise<boolean> | undefined;
  act(() => void (answer = confirm({ title: 'Delete it?', confirmLabel: 'Delete' })));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await answer).toBe(true);
  expect(screen.queryByText('Delete it?')).toBeNull();
});
