import type { Translation } from '@mens-social/core/scripture/schemas';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { useExcerpt } from '@/hooks/useScripture';
import type { ScreenProps } from '@/routes/types';
import { changeSettings } from '@/store/settings';
import { useTranslations } from '@/store/reading/translations';
import { colors, sizes, space } from '@/theme';

interface ChoiceProps {
  translation: Translation;
  checked: boolean;
  sample?: string;
  onPress: () => void;
}

function Choice({ translation: { code, name, notice }, checked, sample, onPress }: ChoiceProps): ReactElement {
  const Mark = checked ? CircleCheck : Circle;
  return (
    <Card
      feature={checked}
      role="radio"
      aria-checked={checked}
      aria-label={`${name} (${code})`}
      accessibilityHint={notice}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="overline">{code}</Text>
          <Text variant="heading">{name}</Text>
        </View>
        <Mark size={sizes.icon} color={checked ? colors.gold : colors.muted} />
      </View>
      {sample && (
        <Text variant="passage" color={checked ? 'text' : 'secondary'} numberOfLines={4} style={styles.sample}>
          {sample}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {notice}
      </Text>
    </Card>
  );
}

/** Opened from a verse, it shows that verse in each translation. */
export function TranslationScreen({ navigation, route }: ScreenProps<'Translation'>): ReactElement {
  const { translations, chosen, current } = useTranslations();
  const { value: verse } = useExcerpt(route.params ?? {});
  const showing = !chosen && verse?.texts?.[verse.translation] ? verse.translation : current;
  const choose = (translation: string): void => {
    changeSettings({ translation }).catch(toastError);
    navigation.goBack();
  };
  return (
    <Screen header={<BackHeader title="Translation" subtitle={verse?.reference} />}>
      {translations.length === 0 && (
        <EmptyState icon={WifiOff} title="No connection" message="The translations will be here when you reconnect." />
      )}
      <View role="radiogroup" aria-label="Translation" style={styles.choices}>
        {translations.map((translation) => (
          <Choice
            key={translation.code}
            translation={translation}
            checked={translation.code === showing}
            sample={verse?.texts?.[translation.code]}
            onPress={() => choose(translation.code)}
          />
        ))}
      </View>
      {verse?.texts && Object.keys(verse.texts).length === 0 && (
        <Text variant="small" color="secondary" align="center">
          This verse stays in the wording that the editor chose. Its chapter and other days follow your choice.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.md },
  choice: { gap: space.sm, padding: space.gutter },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  names: { flex: 1 },
  sample: { fontSize: 17, lineHeight: 26 },
});
