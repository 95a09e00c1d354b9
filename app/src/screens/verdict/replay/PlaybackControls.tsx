import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, Touchable } from '../../../components';
import { corner, space } from '../../../constants';
import { themedStyles } from '../../../stores/theme';
import { useReducedMotion } from '../../../utils/motion';
import type { Playback } from './usePlayback';

const MAIN_BUTTON = {
  playing: 'pause',
  paused: 'play',
  ended: 'playAgain',
  whole: 'playAgain',
} as const;

interface PlaybackControlsProps {
  playback: Playback;
  /** Stands at the end of the row. */
  children?: ReactNode;
}

export function PlaybackControls({ playback, children }: PlaybackControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const { shown, total, status } = playback;
  const isPlaying = status === 'playing';

  if (reducedMotion)
    return (
      <View style={styles.row}>
        <AppText variant="small" color="textSoft" style={styles.progress}>
          {t('replay.allShown', { total })}
        </AppText>
        {children}
      </View>
    );

  return (
    <View style={styles.row}>
      <IconButton
        variant="filled"
        icon={isPlaying ? 'pause' : 'play'}
        label={t(`replay.${MAIN_BUTTON[status]}`)}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <View style={styles.progress}>
        <View style={styles.track}>
          <View style={[styles.played, { width: `${(100 * shown) / total}%` }]} />
        </View>
        <View style={styles.captions}>
          <AppText variant="caption" color="textSoft" style={styles.underTrack}>
            {t('replay.position', { shown, total })}
          </AppText>
          {shown < total && (
            <Touchable onPress={playback.showAll} style={styles.underTrack}>
              <AppText variant="caption" weight="bold" color="brandText" align="right">
                {t('replay.showAll')}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  progress: { flexGrow: 1 },
  // The track lies over the top of "Show all", which so keeps a full-sized target in a low row.
  track: {
    position: 'absolute',
    top: space.sm,
    width: '100%',
    height: 6,
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: colors.line,
  },
  played: { height: '100%', borderRadius: corner.pill, backgroundColor: colors.sideA },
  captions: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  underTrack: { paddingTop: space.xl, paddingBottom: 7 },
}));
