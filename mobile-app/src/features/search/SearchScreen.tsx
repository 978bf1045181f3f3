import { limits } from '@school-family/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Empty, Field, Screen, useContentStyle } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { PostList } from '@/features/posts/PostList';
import { t } from '@/i18n';

const SHORTEST = 2;
const TYPING_PAUSE_MS = 250;

/** The words to search for, once typing has paused. A syllable that is still being composed ("소풍ㄴ") is left out. */
function useWords(typed: string): string {
  const [words, setWords] = useState('');
  useEffect(() => {
    const timer = setTimeout(
      setWords,
      TYPING_PAUSE_MS,
      typed
        .normalize()
        .replace(/[ㄱ-ㆎ]+$/, '')
        .trim(),
    );
    return () => clearTimeout(timer);
  }, [typed]);
  return words;
}

function Search({ classId }: { classId: string }): ReactElement {
  const [typed, setTyped] = useState('');
  const q = useWords(typed);
  const content = useContentStyle();
  return (
    <>
      <View style={{ paddingHorizontal: content.paddingHorizontal }}>
        <Field
          autoFocus
          icon="search"
          label={t('posts.search.field')}
          placeholder={t('posts.search.placeholder')}
          enterKeyHint="search"
          autoCapitalize="none"
          maxLength={limits.searchText}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {q.length < SHORTEST ? (
        <View style={content}>
          <Empty icon="search" title={t('posts.search.start')} hint={t('posts.search.startHint')} />
        </View>
      ) : (
        <PostList
          key={q}
          classId={classId}
          q={q}
          empty={
            <Empty icon="search" title={t('posts.search.none', { q })} hint={t('posts.search.noneHint')} />
          }
        />
      )}
    </>
  );
}

export function SearchScreen({ classId }: { classId: string }): ReactElement {
  return (
    <ClassGate classId={classId} title={t('common.search')}>
      {({ name }) => (
        <Screen title={t('common.search')} subtitle={name} scroll={false} padded={false}>
          <Search classId={classId} />
        </Screen>
      )}
    </ClassGate>
  );
}
