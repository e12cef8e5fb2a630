import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { SafeAreaWrapper } from '../../../test/SafeAreaWrapper';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { KeypadSheet } from '../sheets/KeypadSheet';
import { MenuSheet } from '../sheets/MenuSheet';
import { waitForSheetDismissal } from '../sheets/modalQueue';
import { Sheet } from '../sheets/Sheet';

const RENDER_OPTIONS = { wrapper: SafeAreaWrapper };

async function pressButtons(...names) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
}

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

function DayMenu() {
  const [openSheet, setOpenSheet] = useState('menu');
  const closeSheet = () => setOpenSheet('none');
  return (
    <>
      <ConfirmSheet
        isVisible={openSheet === 'confirm'}
        title="Delete day?"
        message="Your history stays."
        confirmLabel="Delete day"
        onConfirm={closeSheet}
        onClose={closeSheet}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={openSheet === 'menu' ? 'Upper A' : ''}
        actions={[{ label: 'Delete', icon: Trash, onPress: () => setOpenSheet('confirm') }]}
        onClose={closeSheet}
      />
    </>
  );
}

describe('Sheet', () => {
  it('shows the next sheet at once when the first was never presented natively', async () => {
    await render(<DayMenu />, RENDER_OPTIONS);
    await pressButtons('Delete');
    expect(screen.getByRole('heading')).toHaveTextContent('Delete day?');
  });

  it('shows a nested sheet over its open parent', async () => {
    await render(
      <Sheet isVisible title="Edit set" onClose={jest.fn()}>
        <Sheet isVisible title="Weight" onClose={jest.fn()} />
      </Sheet>,
      RENDER_OPTIONS,
    );
    expect(screen.getAllByRole('heading')).toHaveLength(2);
  });

  it("closes on Android's back button", async () => {
    await render(<DayMenu />, RENDER_OPTIONS);
    await fireEvent(screen.getByLabelText('Upper A'), 'requestClose');
    expect(screen.queryByText('Upper A')).toBeNull();
  });

  describe('after a native presentation', () => {
    beforeEach(async () => {
      await render(<DayMenu />, RENDER_OPTIONS);
      await fireEvent(screen.getByLabelText('Upper A'), 'show');
    });

    async function finishDismissal() {
      await advanceTime(220);
      await advanceTime(100);
    }

    afterEach(finishDismissal);

    it('keeps only the closing sheet, with its last title, while it slides out', async () => {
      await pressButtons('Delete');
      expect(screen.getByRole('heading', { includeHiddenElements: true })).toHaveTextContent(
        'Upper A',
      );
    });

    it('shows the next sheet once the first is dismissed', async () => {
      await pressButtons('Delete');
      await finishDismissal();
      expect(screen.getByRole('heading')).toHaveTextContent('Delete day?');
    });

    it('resolves waitForSheetDismissal only after the dismissal', async () => {
      const onDismissed = jest.fn();
      void waitForSheetDismissal().then(onDismissed);
      await pressButtons('Close');
      expect(onDismissed).not.toHaveBeenCalled();
      await finishDismissal();
      expect(onDismissed).toHaveBeenCalled();
    });
  });
});

describe('KeypadSheet', () => {
  function buildKeypadSheet(overrides) {
    return (
      <KeypadSheet
        isVisible
        title="Weight"
        initialValue="60"
        onSubmit={() => null}
        onClose={jest.fn()}
        {...overrides}
      />
    );
  }

  it.each([
    [[], '60'],
    [['7', '2', 'Decimal point', '5'], '72.5'],
    [['Backspace', '5'], '65'],
    [['Decimal point', 'Decimal point', '5'], '0.5'],
    [['0', '8'], '8'],
  ])('submits keys %j typed over 60 as %s', async (keys, expected) => {
    const onSubmit = jest.fn(() => null);
    await render(buildKeypadSheet({ onSubmit }), RENDER_OPTIONS);
    await pressButtons(...keys, 'Confirm');
    expect(onSubmit).toHaveBeenCalledWith(expected);
  });

  it('stays open with the error when the value is rejected', async () => {
    const onClose = jest.fn();
    await render(buildKeypadSheet({ onSubmit: () => 'Too heavy.', onClose }), RENDER_OPTIONS);
    await pressButtons('Confirm');
    expect(screen.getByRole('alert')).toHaveTextContent('Too heavy.');
    expect(onClose).not.toHaveBeenCalled();
  });

  it('starts from initialValue when reopened', async () => {
    await render(buildKeypadSheet({}), RENDER_OPTIONS);
    await pressButtons('7');
    await screen.rerender(buildKeypadSheet({ isVisible: false }));
    await screen.rerender(buildKeypadSheet({}));
    expect(screen.getByText('60')).toBeVisible();
  });
});
