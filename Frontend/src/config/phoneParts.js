import { Linking } from 'react-native';
import { GoogleMapCanvas } from '../components/map/GoogleMapCanvas';
import { NativeDateField } from '../components/onboarding/NativeDateField';
import { authPersistence } from '../services/authPersistence';
import { exportFile } from '../services/exportFile';

/** The parts that need a phone. An entry hands them to `createApp`. */
export const phoneParts = {
  authPersistence,
  DateField: NativeDateField,
  MapCanvas: GoogleMapCanvas,
  exportFile,
  openSystemSettings: () => Linking.openSettings(),
};
