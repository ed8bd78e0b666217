import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';

/** Shares the width of a sheet's footer equally with its neighbours. */
export function FooterButton(props: Omit<ButtonProps, 'style'>): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
