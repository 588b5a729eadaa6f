import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppUpdate } from '../../platform/app-update';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import type { ScreenProps } from '../../ui/navigation';
import { Stack } from '../../ui/stack';
import { OfflineTag } from '../../ui/states';
import { space } from '../../ui/theme';
import { getListReady, PlaceSuggestions } from '../places/parts';
import { Fascia, TopStrip } from './fascia';
import { Hub } from './hub';
import { useT } from './words';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  const update = useAppUpdate();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  // On a slow phone the keys answer first and the suggestions follow.
  const suggestFor = useDeferredValue(query);
  useFocusEffect(useCallback(() => setTyped(''), []));

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <TopStrip />
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false} onLayout={getListReady}>
        <Fascia>
          <Field
            label={t('search')}
            labelHidden
            role="searchbox"
            icon="search"
            placeholder={t('searchHint')}
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => query && navigation.navigate('Places', { query })}
            after={
              !!typed && (
                <IconButton icon="close" label={t('clearSearch')} onPress={() => setTyped('')} />
              )
            }
          />
        </Fascia>
        <Stack
          style={{ padding: space.lg, paddingTop: space.md, paddingBottom: bottom + space.xl }}
        >
          {update && (
            <Banner
              tone="info"
              icon="refresh"
              text={t('updateReady')}
              action={{ label: t('update'), onPress: update }}
            />
          )}
          <OfflineTag />
          {suggestFor ? <PlaceSuggestions query={suggestFor} /> : <Hub />}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
