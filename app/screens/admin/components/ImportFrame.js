import { useTranslation } from 'react-i18next';

import Screen from '../../../components/Screen.js';

/** The Screen of one step of an import. */
export default function ImportFrame({ subject, step, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`imports.title.${subject}`)}
      subtitle={t(`imports.step.${step}`)}
      {...screenProps}
    />
  );
}
