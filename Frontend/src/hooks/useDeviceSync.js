import { SECOND_MS } from '@glowworm/domain/time';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { watchConnection, watchForeground, watchReducedMotion } from '../services/device';
import {
  connectionChanged,
  foregroundChanged,
  reducedMotionChanged,
} from '../store/slices/deviceSlice';

const RECONNECT_INTERVAL_MS = 12 * SECOND_MS;

export function useDeviceSync() {
  const dispatch = useDispatch();
  const { reconnectFirestore } = useServices();
  const isStalled = useSelector((state) => state.device.stalledListenerCount > 0);

  useEffect(() => watchConnection((value) => dispatch(connectionChanged(value))), [dispatch]);
  useEffect(() => watchForeground((value) => dispatch(foregroundChanged(value))), [dispatch]);
  useEffect(() => watchReducedMotion((value) => dispatch(reducedMotionChanged(value))), [dispatch]);

  // Left alone, the SDK backs off for up to a minute, and waits longer on a hung connection.
  useEffect(() => {
    if (!isStalled) return undefined;
    const timer = setInterval(reconnectFirestore, RECONNECT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isStalled, reconnectFirestore]);
}
