import { useContext, useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastStateContext } from '../contexts/ToastContext';
import { useToast } from '../hooks/useServices';
import { sharedStyles } from '../theme/layout';
import Touchable from './Touchable';
import Typography from './Typography';

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});

interface ToastOutletProps {
  /** Positions the toast. */
  className: string;
}

/** Every screen and sheet has an outlet, because a native modal covers anything outside it. */
export default function ToastOutlet({
  className,
}: ToastOutletProps): ReactElement | null {
  const outletId = useId();
  const { registerOutlet, setToast } = useToast();
  const toast = useContext(ToastStateContext);
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (toast?.activeOutletId !== outletId) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View
      className={className}
      style={action ? styles.passThrough : styles.untouchable}
    >
      <View
        role="alert"
        className="min-h-14 flex-row items-center rounded-field bg-strong pl-4"
        style={sharedStyles.raisedShadow}
      >
        <Typography
          variant="label"
          color="inverse"
          numberOfLines={4}
          className="flex-1 py-3 pr-4"
        >
          {message}
        </Typography>
        {action && (
          <Touchable
            role="button"
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
            className="min-h-14 justify-center px-4 active:opacity-60"
          >
            <Typography
              variant="emphasis"
              color="inverse"
              className="underline"
            >
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}
