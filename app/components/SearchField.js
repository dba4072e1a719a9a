import { useTranslation } from 'react-i18next';

import TextField from './TextField.js';

/** A TextField for searching. Its `label` is also the default placeholder. */
export default function SearchField({ label, ...props }) {
  const { t } = useTranslation();
  const clearAction = {
    icon: 'close-circle',
    label: t('common.clear'),
    onPress: () => props.onChange(''),
  };

  return (
    <TextField
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={props.value ? clearAction : null}
      {...props}
    />
  );
}
