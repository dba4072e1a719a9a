import { EVALUATION_CRITERIA } from '@pathchitra/functions/domain';
import { memo } from 'react';

import FormField from '../../../components/FormField.js';
import FieldList from './FieldList.js';
import ScoreField from './ScoreField.js';

/** The eight criteria as a FieldList. It is memoised, since each keystroke renders its screen. */
export default memo(function ScoreFields({ control, ...listProps }) {
  return (
    <FieldList {...listProps}>
      {EVALUATION_CRITERIA.map((criterion) => (
        <FormField
          key={criterion}
          control={control}
          name={`scores.${criterion}`}
          as={ScoreField}
          criterion={criterion}
        />
      ))}
    </FieldList>
  );
});
