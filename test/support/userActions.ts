import { act, fireEvent, screen, within } from '@testing-library/react-native';

type Name = string | RegExp;
type Scope = ReturnType<typeof within>;

/** One turn each for a queued write, the observed reads and the screen that they mount. */
const FLUSH_TURN_COUNT = 3;

export async function flushUpdates() {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  }
}

/** An open sheet covers the screen. */
function getActiveScope(): Scope {
  const sheet = screen.queryByTestId('sheet');
  return sheet ? within(sheet) : screen;
}

/** Scopes queries to a labelled group, such as "Line 2" or an ingredient's delivery row. */
export function getGroup(label: string) {
  return within(screen.getByLabelText(label));
}

function getRow(label: string) {
  return screen.getAllByTestId(`row:${label}`)[0];
}

/** Returns the texts of the table row with `label`, without the label. */
export function readRow(label: string) {
  return within(getRow(label))
    .getAllByText(/./)
    .map(text => [text.props.children].flat().join(''))
    .slice(1);
}

export async function pressControl(
  role: string,
  name: Name,
  scope = getActiveScope(),
) {
  const [control] = scope.getAllByRole(role, { name });
  // The handler's promise is not awaited: it may be waiting for a confirmation.
  await act(async () => {
    fireEvent.press(control);
  });
  await flushUpdates();
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export function getField(label: string, scope = getActiveScope()) {
  return scope.getByLabelText(label);
}

export async function fillFields(
  values: Record<string, string>,
  scope?: Scope,
) {
  for (const [label, text] of Object.entries(values)) {
    await act(async () => fireEvent.changeText(getField(label, scope), text));
  }
  await flushUpdates();
}

export async function selectOption(label: string, option: Name, scope?: Scope) {
  await pressControl('combobox', label, scope);
  await pressControl('button', option, scope);
}

export async function selectDay(label: string, day: string) {
  await pressControl('combobox', label);
  await fillFields({ 'Date picker': day });
}
