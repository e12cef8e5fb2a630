import { act, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaWrapper } from '../../../test/SafeAreaWrapper';
import { colors } from '../../theme';
import { Button } from '../buttons/Button';
import { ProgressRing } from '../charts/ProgressRing';
import { StepHapticContext } from '../forms/StepHapticContext';
import { Stepper } from '../forms/Stepper';
import { TextField } from '../forms/TextField';
import { WeekdayPicker } from '../forms/WeekdayPicker';
import { BodyMap } from '../graphics/BodyMap';
import { SwitchRow } from '../lists/SwitchRow';
import { ErrorBoundary } from '../states/ErrorBoundary';
import { showToast } from '../states/showToast';
import { SkeletonList } from '../states/SkeletonList';
import { ToastHost } from '../states/ToastHost';
import { Figure } from '../text/Figure';

describe('Button', () => {
  it('ignores a press while busy', async () => {
    const onPress = jest.fn();
    await render(<Button label="Save" isBusy onPress={onPress} />);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Figure', () => {
  it.each(['3 × 8 · 62.5 kg', '62.5 kg × 8', '308K kg'])('mutes the unit of %s', async value => {
    await render(<Figure value={value} />);
    expect(screen.getByText(value)).toHaveStyle({ color: colors.textPrimary });
    expect(screen.getByText('kg')).toHaveStyle({ color: colors.textSecondary });
  });

  it('finds no unit in text without a number', async () => {
    await render(<Figure value="Same again" />);
    expect(screen.queryByText('again')).toBeNull();
  });
});

describe('Stepper', () => {
  it('plays the haptic with each step', async () => {
    const playHaptic = jest.fn();
    const onIncrement = jest.fn();
    await render(
      <StepHapticContext value={playHaptic}>
        <Stepper label="Reps" value={8} onDecrement={jest.fn()} onIncrement={onIncrement} />
      </StepHapticContext>,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Increase reps' }));
    expect(onIncrement).toHaveBeenCalledTimes(1);
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });
});

describe('TextField', () => {
  it('exposes its error as an alert and keeps the value', async () => {
    await render(<TextField label="Weight" value="9999" error="Too heavy." />);
    expect(screen.getByRole('alert')).toHaveTextContent('Too heavy.');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('9999');
  });
});

describe('SwitchRow', () => {
  it('reports the opposite value when its label is pressed', async () => {
    const onChange = jest.fn();
    await render(<SwitchRow label="Morning brief" value onChange={onChange} />);
    await userEvent.press(screen.getByRole('switch', { name: 'Morning brief', checked: true }));
    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('WeekdayPicker', () => {
  it.each([
    ['Wednesday', [1, 3, 0]],
    ['Monday', [0]],
  ])('toggles %s and reports %j', async (name, expected) => {
    const onChange = jest.fn();
    await render(<WeekdayPicker label="Gym days" value={[0, 1]} onChange={onChange} />);
    await userEvent.press(screen.getByRole('checkbox', { name }));
    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('ProgressRing', () => {
  it.each([
    [0.76, 76],
    [1.4, 100],
    [NaN, 0],
  ])('exposes progress %d as %d percent', async (progress, now) => {
    await render(<ProgressRing label="Protein" progress={progress} />);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });
  });
});

describe('BodyMap', () => {
  it("names the primary muscles instead of the library's drawing", async () => {
    await render(<BodyMap primaryMuscles={['chest', 'upperBack']} />);
    expect(screen.getByRole('img')).toHaveAccessibleName('Muscles worked: chest, upper back');
    expect(screen.queryByLabelText('male-body-front')).toBeNull();
  });
});

describe('SkeletonList', () => {
  it('is exposed as one busy indicator', async () => {
    await render(<SkeletonList label="Searching foods" />);
    expect(screen.getByRole('progressbar', { name: 'Searching foods' })).toBeBusy();
  });
});

describe('showToast', () => {
  it('runs the action and hides the toast when the action is pressed', async () => {
    const onPress = jest.fn();
    await render(<ToastHost />, { wrapper: SafeAreaWrapper });
    await act(() => showToast({ message: 'Set deleted', action: { label: 'Undo', onPress } }));
    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Set deleted')).toBeNull();
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again after Try again', async () => {
    // React reports the caught error on the console.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const Child = jest.fn((): React.ReactNode => {
      throw new Error('render failed');
    });
    await render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
      { wrapper: SafeAreaWrapper },
    );
    Child.mockImplementation(() => <Figure value={42} />);
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('42')).toBeVisible();
  });
});
