import type { DeviceServices } from '@/services/appServices';
import { loadDeviceStore } from '@/stores/deviceStore';
import { languageSchema } from '@core';
import { signInWithCustomToken, type Auth } from 'firebase/auth';

/** Signs in as `?user=<uid>&language=<en|hi>`. Only the Auth emulator accepts an unsigned token. */
export async function applyTestLogin(auth: Auth, services: DeviceServices): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const userId = parameters.get('user');
  if (userId) {
    await signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
    const language = languageSchema.catch('en').parse(parameters.get('language'));
    const device = await loadDeviceStore(services);
    device.setState({ userId, language, isLanguageConfirmed: true });
  }
}
