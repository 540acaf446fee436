import { screen } from '@testing-library/react-native';
import { launchApp, launchWithCells, openTab, pressButton, reviewCells } from './appDriver';

const CELLS = [
  { date: '2026-03-06', text: 'Anatomy exam' },
  { date: '2026-03-09', text: 'Shock\n(Dr. Kim)' },
  { date: '2026-03-13', text: 'Renal exam' },
  { date: '2026-03-20', text: 'Ethics test' },
];

/** A host element with an onClick handler is what Pressable, and so every control of the app, renders. */
function expectControlsToHaveRoleAndLabel() {
  const controls = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onClick !== undefined,
  );
  expect(controls.length).toBeGreaterThan(0);
  for (const { props } of controls) {
    expect({ role: props.role ?? props.accessibilityRole, label: props.accessibilityLabel }).toEqual({
      role: expect.stringMatching(/^(button|link|radio|switch|tab)$/),
      label: expect.stringMatching(/\S/),
    });
  }
}

test('every control of Welcome and Import Review has a role and a label', async () => {
  await reviewCells(await launchApp(), CELLS);

  expectControlsToHaveRoleAndLabel();
});

test.each([
  ['Week', [/Shock/]],
  ['Exams', ['Finished (1)']],
  ['Settings', [/^Time/]],
  ['Settings', ['Delete all data']],
  ['Settings', [/^About/]],
  ['Settings', [/^Professor Colors/, /^Dr\. Kim/]],
])('every control has a role and a label on %s after pressing %p', async (tabName, buttonNames) => {
  await launchWithCells(CELLS);
  await openTab(tabName);
  for (const name of buttonNames) await pressButton(name);

  expectControlsToHaveRoleAndLabel();
});
