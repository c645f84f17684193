import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useHasBeenFocused } from '../../hooks/useHasBeenFocused';
import { useLiveQuery } from '../../hooks/useLiveData';
import { queries } from '../../services/queries';
import { selectUserId } from '../../store/selectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { LoadingState } from '../common/Placeholders';
import { PostOptionsSheet } from '../posts/PostOptionsSheet';
import { OwnPulseCard } from './OwnPulseCard';

// Few enough that the settings stay within reach.
const PREVIEW_COUNT = 2;

export function RecentPulses() {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const query = queries.getOwnPulses({ userId, limit: PREVIEW_COUNT + 1 });
  const pulses = useLiveQuery(query, useHasBeenFocused());
  const [optionsTarget, setOptionsTarget] = useState(null);

  return (
    <Column gap="sm">
      <AppText variant="label">Your pulses</AppText>
      {!pulses && <LoadingState cardCount={1} />}
      {pulses?.length === 0 && (
        <AppText variant="aside">Nothing yet. What you send will be kept here.</AppText>
      )}
      {pulses?.slice(0, PREVIEW_COUNT).map((pulse) => (
        <OwnPulseCard
          key={pulse.id}
          pulse={pulse}
          numberOfLines={3}
          onOpenOptions={setOptionsTarget}
        />
      ))}
      {pulses?.length > PREVIEW_COUNT && (
        <Button
          label="See all your pulses"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('OwnPulses')}
        />
      )}
      {optionsTarget && <PostOptionsSheet target={optionsTarget} onChange={setOptionsTarget} />}
    </Column>
  );
}
