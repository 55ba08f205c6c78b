interface OptionText {
  readonly text: string;
  /** The measurement that confirms or refutes the option. */
  readonly evidence: string;
}

/**
 * No text contains a figure. A `{{placeholder}}` names one of the lesson's constants or, in `evidence` and `limits`,
 * one of its measured results.
 */
export interface LessonText {
  readonly predict: { readonly title: string; readonly description: string };
  readonly options: readonly [OptionText, OptionText, OptionText, OptionText];
  readonly watch: { readonly title: string; readonly captions: readonly [string, string, string] };
  readonly compare: { readonly title: string; readonly description: string };
  readonly runNames: readonly [string, string];
  readonly sceneLabels?: readonly string[];
  readonly valueLabel: string;
  /** Of the theory value and curve. The default is "Theory". */
  readonly theoryLabel?: string;
  readonly graph: { readonly x: string; readonly y: string };
  readonly explain: { readonly title: string; readonly paragraphs: readonly string[] };
  readonly limits: string;
  readonly labHint: string;
}
