import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SearchField } from '../../common/forms/SearchField';
import { Deferred } from '../../deferred/Deferred';
import { EmojiPicker } from './EmojiPicker';

const HEIGHT_RATIO = 0.55;

interface EmojiSearchProps {
  onSelectEmoji: (emoji: string) => void;
}

/** The content of a sheet: the picker under a search field. It shrinks above the keyboard. */
export function EmojiSearch({ onSelectEmoji }: EmojiSearchProps) {
  const height = useWindowDimensions().height * HEIGHT_RATIO;
  const [searchText, setSearchText] = useState('');

  return (
    <View style={[styles.container, { height }]}>
      <SearchField
        accessibilityLabel="Search emojis"
        value={searchText}
        onChangeText={setSearchText}
      />
      <Deferred>
        <EmojiPicker
          searchText={searchText.trim()}
          onSelectEmoji={onSelectEmoji}
          style={styles.picker}
        />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  picker: { flex: 1 },
});
