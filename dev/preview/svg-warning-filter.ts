const RESPONDER_PROPS = [
  'onStartShouldSetResponder',
  'onResponderGrant',
  'onResponderMove',
  'onResponderRelease',
  'onResponderTerminate',
  'onResponderTerminationRequest',
];

function isSvgPropWarning([format, ...values]: unknown[]): boolean {
  if (typeof format !== 'string') return false;
  if (format.startsWith('Unknown event handler property')) return RESPONDER_PROPS.includes(String(values[0]));
  return format.startsWith('Received `%s` for a non-boolean attribute') && values[1] === 'accessible';
}

/**
 * react-native-body-highlighter sets `onPress` and `accessible` on SVG elements. Both are valid on a device, but
 * react-native-svg's browser build passes them on to the DOM, and React DOM logs an error for each prop.
 */
export function installSvgWarningFilter(): void {
  const logError = console.error;
  console.error = (...parameters: unknown[]) => {
    if (!isSvgPropWarning(parameters)) logError(...parameters);
  };
}
