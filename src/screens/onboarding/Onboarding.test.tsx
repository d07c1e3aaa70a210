import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  describeOnAndroid,
  pressAndroidBack,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';

const SIGN_IN_LINK = `https://links.example.com/sign-in/${'a'.repeat(64)}`;

let phone;

beforeEach(async () => {
  phone = await renderApp({ isSignedIn: false });
});

async function submitEmail(email) {
  await pressControl('Continue');
  await typeText('Email', email);
  await pressControl('Send the link');
}

async function submitName(name) {
  await submitEmail('rohan@example.com');
  phone.output.clipboard = SIGN_IN_LINK;
  await pressControl('Paste the link');
  await advanceTime(0);
  await typeText('Your name', name);
  await pressControl('Continue');
}

it('switches to Hindi as soon as it is chosen', async () => {
  await pressControl('हिन्दी', 'radio');
  expect(screen.getByText('आगे बढ़ें')).toBeOnTheScreen();
});

it('explains an invalid address', async () => {
  await submitEmail('meera@');
  expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
});

it('offers the sent address for editing', async () => {
  await submitEmail(' Meera@Example.com ');
  await pressControl('Change email');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('meera@example.com');
});

it('asks for the address when a link arrives without a pending one', async () => {
  await pressControl('Continue');
  await act(() => phone.emitEvent('link', SIGN_IN_LINK));
  expect(screen.getByText('Confirm your email')).toBeOnTheScreen();
});

it.each([
  ['   ', 'Please fill this in.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the name %j', async (name, expected) => {
  await submitName(name);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows a name with markup as that text', async () => {
  await submitName('<b>=1+1</b>');
  await pressControl('Begin');
  expect(screen.getByText(/^<b>=1\+1<\/b> · Friday/)).toBeOnTheScreen();
});

it('starts with a custom deity', async () => {
  await submitName('Rohan');
  await pressControl('Add your own');
  await typeText('Deity’s name', 'Shiva');
  await typeText('Name or mantra you chant', 'Om Namah Shivaya');
  await pressControl('Save');
  expect(screen.getByRole('radio', { name: 'Shiva' })).toBeChecked();
});

describeOnAndroid('Android back', () => {
  it('steps from the inbox to the address to the language', async () => {
    await submitEmail('meera@example.com');
    await pressAndroidBack();
    await pressAndroidBack();
    expect(screen.getByText('Continue in English')).toBeOnTheScreen();
  });
});
