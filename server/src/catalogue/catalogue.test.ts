import { expect, test } from 'vitest';
import { EYE_SHAPES } from '../recommendations/traits';
import { STYLES } from './styles';
import { TEMPLATES } from './templates';

test.each(['cat-eye', 'doll', 'squirrel', 'natural', 'open-eye', 'wispy'])(
  'the %s category has a subtle, a medium and a bold style',
  (category) => {
    const styles = STYLES.filter((style) => style.category === category);

    expect(new Set(styles.map(({ intensity }) => intensity)).size).toBe(3);
  },
);

test.each(EYE_SHAPES)('%s eyes have six or more styles in three or more categories', (shape) => {
  const styles = STYLES.filter(({ suitableShapes }) => suitableShapes.includes(shape));

  expect(styles.length).toBeGreaterThanOrEqual(6);
  expect(new Set(styles.map(({ category }) => category)).size).toBeGreaterThanOrEqual(3);
});

test.each(EYE_SHAPES)('%s eyes have three or more templates for each method', (shape) => {
  for (const method of ['extensions', 'clusters']) {
    const templates = TEMPLATES.filter((item) => item.eyeShape === shape && item.method === method);

    expect(templates.length).toBeGreaterThanOrEqual(3);
  }
});

test('every style has the seven zones that fitting expects', () => {
  expect(STYLES.filter(({ zones }) => zones.length !== 7)).toEqual([]);
});

test('ids are unique', () => {
  const ids = [...STYLES, ...TEMPLATES].map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});
