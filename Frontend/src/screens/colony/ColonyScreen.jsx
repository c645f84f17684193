import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSelector } from 'react-redux';
import { ColonyHeader } from '../../components/colony/ColonyHeader';
import { NewPulsesPill } from '../../components/colony/NewPulsesPill';
import { Column } from '../../components/common/Layout';
import { LiveList } from '../../components/common/LiveList';
import { EmptyState } from '../../components/common/Placeholders';
import { Screen } from '../../components/common/Screen';
import { PostOptionsSheet } from '../../components/posts/PostOptionsSheet';
import { PulseCard } from '../../components/posts/PulseCard';
import { HelpOffer } from '../../components/safety/HelpOffer';
import { useFeed } from '../../hooks/useFeed';
import { selectIsOffline } from '../../store/selectors';
import { colors } from '../../utils/tokens';

export function ColonyScreen({ navigation, route }) {
  const feed = useFeed();
  const isOffline = useSelector(selectIsOffline);
  const listRef = useRef(null);
  const [optionsTarget, setOptionsTarget] = useState(null);
  useScrollToTop(listRef);

  const { unpinTopItem } = feed;
  const scrollToNewest = useCallback(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    unpinTopItem();
  }, [unpinTopItem]);
  const sentPulseId = route.params?.sentPulseId;
  useEffect(() => {
    if (sentPulseId) scrollToNewest();
  }, [scrollToNewest, sentPulseId]);

  const openPulse = useCallback(
    (pulseId) => navigation.navigate('PulseDetail', { pulseId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <PulseCard pulse={item} onOpen={openPulse} onOpenOptions={setOptionsTarget} />,
    [openPulse],
  );

  return (
    <Screen header={<ColonyHeader />} hasBottomBar>
      <Column fills>
        <LiveList
          ref={listRef}
          list={feed}
          renderItem={renderItem}
          onScroll={feed.onScroll}
          ListHeaderComponent={HelpOffer}
          emptyState={
            <EmptyState
              title="All is quiet"
              message="Nobody has sent a pulse in the last 48 hours. The + button sends the first."
            />
          }
          endMessage="That is everything from the last 48 hours."
          refreshControl={
            <RefreshControl
              refreshing={feed.isRefreshing && !isOffline}
              onRefresh={feed.refresh}
              tintColor={colors.glow}
              colors={[colors.glow]}
              progressBackgroundColor={colors.raised}
            />
          }
        />
        {feed.hasWithheldItems && <NewPulsesPill onPress={scrollToNewest} />}
      </Column>
      {optionsTarget && <PostOptionsSheet target={optionsTarget} onChange={setOptionsTarget} />}
    </Screen>
  );
}
