import { browserLocalPersistence } from 'firebase/auth';
import { BrowserDateField } from './BrowserDateField';
import { BrowserMapCanvas } from './BrowserMapCanvas';

export const serverUrl = new URL(window.location.href);

// A browser has no tray here: a push shows as the app's toast.
export const pushPresenter = null;

async function downloadJson(json) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: 'glowworm.json' }).click();
  URL.revokeObjectURL(href);
}

export const parts = {
  authPersistence: browserLocalPersistence,
  DateField: BrowserDateField,
  MapCanvas: BrowserMapCanvas,
  exportFile: { share: downloadJson },
  openSystemSettings: () =>
    window.alert('Allow location from the icon beside the address bar, then try again.'),
};
