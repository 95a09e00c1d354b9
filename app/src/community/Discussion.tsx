import type { Comment, CommentTarget } from '@couple-verdict/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type TextInput } from 'react-native';
import { AppText, Banner, Card, IconButton, PagedList, Screen } from '../components';
import { space } from '../constants';
import { useComments } from '../queries/comments';
import { useReducedMotion } from '../utils/motion';
import { Byline } from './Byline';
import { CommentComposer } from './CommentComposer';
import { CommentMenu } from './CommentMenu';

interface DiscussionProps {
  target: CommentTarget;
  /** Only a public one takes comments. */
  audience: 'public' | 'private' | 'hidden';
  header: ReactNode;
  /** The case or the post, which scrolls with its comments. */
  children: ReactNode;
}

/** The screen that a case and a post share: the subject, its live comments, and a field for more. */
export function Discussion({ target, audience, header, children }: DiscussionProps): ReactNode {
  const { t } = useTranslation();
  const comments = useComments(target);
  const composer = useRef<TextInput>(null);
  const list = useRef<FlatList<Comment>>(null);
  const subjectHeight = useRef(0);
  const animated = !useReducedMotion();
  // Held here, since a row can leave the list while its menu is open.
  const [selected, setSelected] = useState<Comment>();
  const listed = comments.data?.pages.flatMap(({ items }) => items);
  const inMenu = listed?.find(({ id }) => id === selected?.id) ?? selected;
  const isOpen = audience === 'public';
  const showNewest = (): void =>
    list.current?.scrollToOffset({ offset: subjectHeight.current, animated });

  return (
    <Screen
      scroll={false}
      header={header}
      footer={isOpen && <CommentComposer ref={composer} target={target} onPosted={showNewest} />}
    >
      <PagedList
        ref={list}
        query={comments}
        keyOf={({ id }) => id}
        header={
          <>
            <View
              style={styles.subject}
              onLayout={({ nativeEvent }) => {
                subjectHeight.current = nativeEvent.layout.height;
              }}
            >
              {audience === 'hidden' && (
                <Banner
                  tone="warning"
                  icon="eye-off-outline"
                  title={t('community.hiddenTitle')}
                  message={t('community.hiddenBody')}
                />
              )}
              {children}
            </View>
            <AppText role="heading" aria-level={2} variant="subheading" style={styles.heading}>
              {t('community.comments.heading')}
            </AppText>
          </>
        }
        renderItem={(comment) => (
          <Card style={styles.comment}>
            <Byline item={comment}>
              <IconButton
                variant="bare"
                icon="ellipsis-horizontal"
                label={t('community.options.comment')}
                onPress={() => setSelected(comment)}
                style={styles.options}
              />
            </Byline>
            <AppText selectable>{comment.text}</AppText>
          </Card>
        )}
        empty={{
          icon: 'chatbubble-outline',
          title: t('community.comments.emptyTitle'),
          ...(isOpen && {
            message: t('community.comments.emptyBody'),
            action: {
              variant: 'outline',
              label: t('community.comments.emptyAction'),
              onPress: () => composer.current?.focus(),
            },
          }),
        }}
      />
      {inMenu && (
        <CommentMenu key={inMenu.id} comment={inMenu} onClose={() => setSelected(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subject: { gap: space.md },
  heading: { marginTop: space.sm },
  comment: { gap: space.xs, paddingTop: space.md },
  options: { marginRight: -space.sm },
});
