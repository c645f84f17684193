import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Headers';
import { Column } from '../../components/common/Layout';
import { Aside, EmptyState, LoadingState } from '../../components/common/Placeholders';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { useAccountExport } from '../../hooks/useAccountExport';
import { describeError } from '../../utils/errorMessages';
import { createExportSections } from '../../utils/exportSections';
import { colors, spacing } from '../../utils/tokens';

function renderRow({ item }) {
  return (
    <Column style={styles.row}>
      {item.detail && <AppText variant="caption">{item.detail}</AppText>}
      <AppText>{item.text}</AppText>
    </Column>
  );
}

function renderSectionHeader({ section }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color={colors.glow}
      style={styles.sectionHeader}
    >
      {section.title}
    </AppText>
  );
}

export function AccountDataScreen() {
  const { data, error, share, retry } = useAccountExport();
  const sections = useMemo(() => data && createExportSections(data), [data]);

  return (
    <Screen
      header={<StackHeader title="Everything we hold" />}
      footer={
        error ? (
          <Button label="Try again" needsConnection onPress={retry} />
        ) : (
          <Button
            label="Save or share as JSON"
            disabled={!data}
            isBusy={share.isPending}
            onPress={share.run}
          />
        )
      }
    >
      {sections ? (
        <SectionList
          sections={sections}
          renderItem={renderRow}
          renderSectionHeader={renderSectionHeader}
          stickySectionHeadersEnabled={false}
          tabIndex={0}
          contentContainerStyle={styles.content}
          ListFooterComponent={
            <Aside>That is all. No name, address, birth date or position.</Aside>
          }
          ListFooterComponentStyle={styles.sectionHeader}
        />
      ) : (
        <ScrollContent>
          {error ? (
            <EmptyState title="It did not load" message={describeError(error)} />
          ) : (
            <LoadingState />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  sectionHeader: { paddingTop: spacing.lg },
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
});
