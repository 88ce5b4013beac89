import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderTabs } from '@/__tests__/support/render';
import { aLead, STAFF } from '@/__tests__/support/rows';
import { press, storedLeads } from '@/__tests__/support/screens';

const ANA = /^Ana Teste, /;
const column = stage => within(screen.getByLabelText(stage));
const shownIn = stage => waitFor(() => expect(column(stage).getByLabelText(ANA)).toBeOnTheScreen());

async function boardWithAna() {
  const lead = aLead();
  const { engine } = await renderTabs('funnel', { leads: [lead] });
  await shownIn('New');
  return { lead, engine };
}

/** From the first column to the second, which starts near the right edge of the screen. */
function dragToNextColumn(lead, ending) {
  const at = absoluteX => ({ absoluteX, absoluteY: 300, x: 20, y: 20 });
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${lead.id}`), [
      { state: State.BEGAN, ...at(60) },
      { state: State.ACTIVE, ...at(60) },
      { state: State.ACTIVE, ...at(380) },
      { state: ending, ...at(380) },
    ])
  );
}

function layOutBoard() {
  jest.spyOn(View.prototype, 'measureInWindow').mockImplementation(keep => keep(0, 0, 750, 1000));
}

const changeStage = async stage => {
  fireEvent(screen.getByLabelText(ANA), 'accessibilityAction', {
    nativeEvent: { actionName: 'changeStage' },
  });
  await press(stage, 'radio');
};

test('a column that starts out of view fills in without being scrolled', async () => {
  const leads = Array.from({ length: 5 }, () => ({ ...aLead(), stage: 'lost' }));
  await renderTabs('funnel', { leads });
  await waitFor(() => expect(column('Lost').getAllByLabelText(ANA)).toHaveLength(5));
});

test('an empty funnel says how to start', async () => {
  await renderTabs('funnel');
  await screen.findByText('No leads yet — add one or import a spreadsheet');
  await press('Add lead');
  expect(await screen.findByText('New lead')).toBeOnTheScreen();
});

test('a column counts all its leads while drawing few, and follows the filter', async () => {
  const others = Array.from({ length: 39 }, () => aLead({ name: 'Bia', ownerId: STAFF.id }));
  await renderTabs('funnel', { leads: [aLead(), ...others] });
  await waitFor(() => expect(column('New').getByText('40')).toBeOnTheScreen());
  expect(screen.getAllByLabelText(/^Bia, /).length).toBeLessThan(39);

  await press(/^Owner/);
  await press('Alice Admin', 'radio');
  await waitFor(() => expect(column('New').getByText('1')).toBeOnTheScreen());
  expect(column('New').getByText('(11) 91234-5678')).toBeOnTheScreen();
});

test('a card dragged to another column stays there offline, until Undo', async () => {
  layOutBoard();
  const { lead } = await boardWithAna();
  await dragToNextColumn(lead, State.END);
  await shownIn('In negotiation');
  expect(screen.getByText('pending')).toBeOnTheScreen();

  await press('Undo');
  await shownIn('New');
});

test('a drag that the system interrupts moves nothing', async () => {
  layOutBoard();
  const { lead, engine } = await boardWithAna();
  await dragToNextColumn(lead, State.CANCELLED);
  expect(await storedLeads(engine)).toMatchObject([{ stage: 'new', pending: false }]);
});

test("a screen reader's move to Lost needs a reason, and cancelling leaves the card", async () => {
  const { engine } = await boardWithAna();
  await changeStage('Lost');
  expect(await screen.findByRole('button', { name: 'Mark as lost' })).toBeDisabled();
  await press('Cancel');
  await shownIn('New');

  await changeStage('Lost');
  await press('Price', 'radio');
  await press('Mark as lost');
  await screen.findByText('Moved to Lost');
  await shownIn('Lost');
  expect(await storedLeads(engine)).toMatchObject([{ stage: 'lost', lossReason: 'Price' }]);
});
