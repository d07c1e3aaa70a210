import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createGroupDetail, createMember } from '../../../test/fakes/groupDetail';
import { advanceTime, pressControl, renderApp, typeText } from '../../../test/support/renderApp';

let phone;

beforeEach(async () => {
  phone = await renderApp();
  phone.server.groups = [{ ...createGroupDetail(), memberCount: 3, othersCount: 30 }];
  await pressControl('Groups', 'tab');
});

function publishCounts(dadiCount, papaCount) {
  const members = [
    createMember('Meera', 0),
    createMember('Dadi', dadiCount),
    createMember('Papa', papaCount),
  ];
  return act(async () =>
    phone.server.groupObservers.forEach(({ onValue }) => onValue(createGroupDetail({ members }))),
  );
}

function getTopRow() {
  return screen.getAllByTestId('member-row')[0];
}

it("adds unsynced taps to a group's total in the list", async () => {
  await act(() => phone.setOnline(false));
  await act(() => phone.chantSession(5));
  expect(
    screen.getByRole('button', { name: 'Sharma Parivar, Together today: 35' }),
  ).toBeOnTheScreen();
});

describe('Group Detail', () => {
  beforeEach(async () => {
    await pressControl(/^Sharma Parivar/);
    await publishCounts(20, 10);
  });

  it('keeps the order of rows under a finger', async () => {
    fireEvent(screen.getByTestId('member-list'), 'touchStart');
    await publishCounts(20, 99);
    expect(getTopRow()).toHaveTextContent(/Dadi/);
  });

  it('reorders the rows after the finger lifts', async () => {
    fireEvent(screen.getByTestId('member-list'), 'touchStart');
    await publishCounts(20, 99);
    fireEvent(screen.getByTestId('member-list'), 'touchEnd');
    await advanceTime(2_000);
    expect(getTopRow()).toHaveTextContent(/Papa/);
  });

  it('includes unsynced taps in the own row', async () => {
    await act(() => phone.setOnline(false));
    await act(() => phone.chantSession(57));
    expect(getTopRow()).toHaveTextContent(/Meera \(you\)57/);
  });

  it('has one listener while Group Settings is open', async () => {
    await pressControl('Group settings');
    expect(phone.server.groupObservers.size).toBe(1);
  });

  it('stops listening in the background', async () => {
    await act(() => phone.setForeground(false));
    expect(phone.server.groupObservers.size).toBe(0);
  });

  it('shares an invite with the name, the link and the code', async () => {
    await pressControl('Invite people');
    await pressControl('Share invite');
    expect(phone.output.sharedTexts[0]).toMatch(
      /Sharma Parivar.*https:\/\/links.example.com\/join\/ABCD2345.*ABCD-2345/s,
    );
  });
});

describe('the code field', () => {
  beforeEach(() => pressControl('Join with a code'));

  it.each(['abcd-2345', 'Tap to join: https://links.example.com/join/ABCD2345'])(
    'turns %j into the code',
    async (text) => {
      await typeText('Invite code', text);
      expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
    },
  );

  it('asks for a Latin keyboard', () => {
    const expected = Platform.select({ android: 'visible-password', ios: 'ascii-capable' });
    expect(screen.getByLabelText('Invite code')).toHaveProp('keyboardType', expected);
  });

  it('says when the clipboard has no code', async () => {
    await pressControl('Paste');
    expect(screen.getByText(/No invite code was found/)).toBeOnTheScreen();
  });
});
