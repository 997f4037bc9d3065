import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSite } from '../hooks/useSite';
import { shareImage } from '../services/shareImage';
import { colors, space } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

const IMAGE_WIDTH = 420;
const MAX_NAME_LENGTH = 60;

/** A name that every file system takes. The site's part is cut short before the period is. */
function imageName(siteName, title, period) {
  const subject = [...`${siteName} ${title}`].slice(0, MAX_NAME_LENGTH).join('');
  return `${`${subject} ${period}`.replace(/[\s\\/:*?"<>|#%,.·]+/g, '-').replace(/^-/, '')}.png`;
}

/**
 * Shares a PNG of its children under the site's name, `title` ("Daily report") and `period` (the
 * time that they describe). They are drawn off screen, so the picture is the same at any window
 * size and scroll position.
 */
export function ShareButton({ siteId, title, period, children }) {
  const site = useSite(siteId);
  const sheet = useRef(null);
  const [staged, setStaged] = useState(false);
  const sharing = useMutation({
    mutationFn: () =>
      shareImage(sheet.current, { title, fileName: imageName(site.name, title, period) }),
    onSettled: () => setStaged(false),
  });

  function stage() {
    sharing.reset();
    setStaged(true);
  }

  return (
    <>
      <Banner
        tone="critical"
        message={sharing.error && 'Could not share the image. Try again.'}
        detail={sharing.error?.message}
      />
      <Button
        label="Share"
        icon="share-variant"
        variant="secondary"
        busy={staged}
        onPress={stage}
      />
      {staged && (
        <View aria-hidden style={styles.offScreen}>
          <View
            ref={sheet}
            testID="share-sheet"
            collapsable={false}
            onLayout={() => sharing.isIdle && sharing.mutate()}
            style={styles.sheet}
          >
            <View>
              <Text variant="title">{site.name}</Text>
              <Text color={colors.muted}>{`${title} · ${period}`}</Text>
            </View>
            {children}
            <Text variant="label" color={colors.accent}>
              Solar Monitor
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10 * IMAGE_WIDTH },
  sheet: { width: IMAGE_WIDTH, gap: space.md, padding: space.lg, backgroundColor: colors.canvas },
});
