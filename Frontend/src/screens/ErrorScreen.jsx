import { ScrollView, StyleSheet } from 'react-native';
import { BaseButton } from '../components/common/Button';
import { EmptyState } from '../components/common/Placeholders';
import { MissingSettingsError } from '../config/settings';
import { useSplashDismissal } from '../hooks/useSplashDismissal';
import { spacing } from '../utils/tokens';

export function ErrorScreen({ error, resetErrorBoundary }) {
  useSplashDismissal();
  return (
    <ScrollView role="main" contentContainerStyle={styles.content}>
      {error instanceof MissingSettingsError ? (
        <EmptyState title="This build is missing a setting" message={error.message} />
      ) : (
        <>
          <EmptyState
            title="Something went wrong"
            message="Your drafts are safe, and nothing about this was sent anywhere."
          />
          <BaseButton label="Try again" onPress={resetErrorBoundary} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
