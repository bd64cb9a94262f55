import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Sends one layout event to each view, so that the content that waits for a size mounts. */
export function measureViews() {
  return act(async () => {
    for (const { props } of listHostElements())
      props.onLayout?.({ nativeEvent: { layout: LAYOUT } });
  });
}

/** Throws for a string outside a Text, which a phone cannot render. */
export function assertNoBareText() {
  for (const { type, children } of listHostElements()) {
    const text = children.find((child) => typeof child === 'string');
    if (text && type !== 'Text') throw new Error(`${type} holds "${text}" outside a Text`);
  }
}

/** Throws for what a browser renders but a native view ignores or rejects. */
export function assertValidNativeTree() {
  assertNoBareText();
  for (const { type, props } of listHostElements()) {
    // Lucide gives each icon a class name, for browsers.
    if (props.className && !props.className.startsWith('lucide')) {
      throw new Error(`${type} has unresolved className "${props.className}"`);
    }
    for (const [name, value] of Object.entries(StyleSheet.flatten(props.style) ?? {})) {
      if (!(name in styleAttributes)) throw new Error(`${type} has unsupported style ${name}`);
      // The processors of transform, transformOrigin and aspectRatio throw for an invalid value.
      if (value) styleAttributes[name].process?.(value);
    }
  }
}
