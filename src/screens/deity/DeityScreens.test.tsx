import { screen } from '@testing-library/react-native';

import { createTodaySnapshot } from '../../../test/fakes/memoryServer';
import { pressControl, renderApp, typeText } from '../../../test/support/renderApp';

const SHIVA = { id: 'shiva', name: 'Shiva', chantText: 'Om Namah Shivaya', themeKey: 'green' };

beforeEach(async () => {
  const snapshot = {
    ...createTodaySnapshot(803),
    deities: [SHIVA],
    profile: { deityId: SHIVA.id },
  };
  await renderApp({ snapshot, preparePhone: (phone) => phone.setOnline(false) });
  await pressControl('Change deity');
});

describe('choosing another deity offline', () => {
  beforeEach(async () => {
    await pressControl('Krishna', 'radio');
    await pressControl('Back');
  });

  it('re-themes Home at once', () => {
    expect(screen.getByText('Jai Shri Krishna')).toHaveStyle({ color: '#0B6577' });
  });

  it('keeps the count', () => {
    expect(screen.getByTestId('today-count')).toHaveTextContent('803');
  });
});

it('offers Edit for custom deities only', () => {
  expect(screen.getByRole('button', { name: /^Edit/ })).toHaveAccessibleName('Edit Shiva');
});

describe('editing', () => {
  beforeEach(async () => {
    await pressControl('Edit Shiva');
    await typeText('Name or mantra you chant', 'Har Har Shambhu');
  });

  it('previews the typed mantra on the altar', () => {
    expect(screen.getByTestId('altar-preview')).toHaveTextContent('Har Har Shambhu');
  });

  it('shows the saved mantra in the list', async () => {
    await pressControl('Save');
    expect(screen.getByRole('radio', { name: 'Shiva' })).toHaveTextContent(/Har Har Shambhu/);
  });

  it('asks before Back discards the typed text', async () => {
    await pressControl('Back');
    await pressControl('Leave');
    expect(screen.getByRole('radio', { name: 'Shiva' })).toHaveTextContent(/Om Namah Shivaya/);
  });

  it('asks which deity replaces the removed one', async () => {
    await pressControl('Remove from list');
    await pressControl('Ram', 'radio');
    await pressControl('Remove from list');
    await pressControl('Back');
    expect(screen.getByText('Jai Siya Ram')).toBeOnTheScreen();
  });
});
