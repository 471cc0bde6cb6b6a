import type { ConsultationAnswers } from '../../../types/api.generated';
import { INTENSITY_LABELS, METHOD_LABELS } from '../../../utils/lashLabels';

type AnswerKey = keyof ConsultationAnswers;

type QuestionFor<Key extends AnswerKey> = {
  key: Key;
  title: string;
  /** summary stands for the answer away from its question. It defaults to label. */
  options: { value: NonNullable<ConsultationAnswers[Key]>; label: string; summary?: string }[];
};

type Question = { [Key in AnswerKey]: QuestionFor<Key> }[AnswerKey];

export const QUESTIONS: Question[] = [
  {
    key: 'intensity',
    title: 'How noticeable?',
    options: [
      { value: 'subtle', label: INTENSITY_LABELS.subtle },
      { value: 'medium', label: INTENSITY_LABELS.medium },
      { value: 'bold', label: INTENSITY_LABELS.bold },
    ],
  },
  {
    key: 'goal',
    title: 'Lift the eyes, or balance them?',
    options: [
      { value: 'lift', label: 'Lift' },
      { value: 'balance', label: 'Balance' },
    ],
  },
  {
    key: 'method',
    title: 'Extensions or clusters?',
    options: [
      { value: 'extensions', label: METHOD_LABELS.extensions },
      { value: 'clusters', label: METHOD_LABELS.clusters },
    ],
  },
  {
    key: 'wearsGlasses',
    title: 'Glasses most days?',
    options: [
      { value: true, label: 'Glasses' },
      { value: false, label: 'No glasses' },
    ],
  },
  {
    key: 'naturalLashLength',
    title: 'Natural lash length',
    options: [
      { value: 'short', label: 'Short', summary: 'Short lashes' },
      { value: 'medium', label: 'Average', summary: 'Average length' },
      { value: 'long', label: 'Long', summary: 'Long lashes' },
    ],
  },
  {
    key: 'naturalLashDirection',
    title: 'Which way do they grow?',
    options: [
      { value: 'upward', label: 'Up', summary: 'Upward lashes' },
      { value: 'straight', label: 'Straight', summary: 'Straight lashes' },
      { value: 'downward', label: 'Down', summary: 'Downward lashes' },
    ],
  },
  {
    key: 'naturalLashStrength',
    title: 'How strong are they?',
    options: [
      { value: 'weak', label: 'Fine or sparse', summary: 'Fine lashes' },
      { value: 'normal', label: 'Normal', summary: 'Normal strength' },
      { value: 'strong', label: 'Strong', summary: 'Strong lashes' },
    ],
  },
];

/** Returns the given answers as one line, or '' without any. */
export function summarizeAnswers(answers: ConsultationAnswers): string {
  return QUESTIONS.flatMap(({ key, options }) => {
    const option = options.find(({ value }) => value === answers[key]);
    return option ? [option.summary ?? option.label] : [];
  }).join(' · ');
}
