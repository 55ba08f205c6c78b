import type { ReactElement } from 'react';
import type { Quantities } from '../../content/lessons/lessonTypes';
import { Text, type TextProps } from '../../ui';
import { useLesson } from './lessonContext';
import { formatQuantity } from './quantityText';

interface TemplateTextProps extends Omit<TextProps, 'children'> {
  readonly template: string;
  readonly results?: Quantities;
}

/** Fills each `{{placeholder}}` with a constant of the lesson or, in bold, with a measured result. */
export function TemplateText({ template, results = {}, ...props }: TemplateTextProps): ReactElement {
  const { constants } = useLesson().lesson;
  return (
    <Text {...props}>
      {template.split(/\{\{(\w+)\}\}/).map((part, index) => {
        if (index % 2 === 0) return part;
        const [constant, result] = [constants[part], results[part]];
        if (constant) return formatQuantity(constant, true);
        return (
          <Text key={index} testID={`result-${part}`} variant={props.variant} isBold>
            {result ? formatQuantity(result) : '…'}
          </Text>
        );
      })}
    </Text>
  );
}
