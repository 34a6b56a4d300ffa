// Finds what a browser accepts in a rendered tree but a phone does not.
import { Platform } from 'react-native';

const isControl = ({ type, props }) =>
  type === 'TextInput' || (props.accessible && Boolean(props.onClick));

const getNodeName = ({ type, props }) => props.accessibilityLabel ?? props['aria-label'] ?? type;

// Android throws on a state of another type, such as the 0 or 1 that SQLite returns.
function listStateFaults(node) {
  return Object.entries(node.props.accessibilityState ?? {})
    .filter(([, value]) => ![true, false, null, undefined].includes(value))
    .map(([name, value]) => `${getNodeName(node)}: state ${name} is ${value}, not a boolean`);
}

// On iOS, only the layout handler of ContentScrollView moves a field clear of the keyboard.
const isCoverableField = ({ type }, ancestors) =>
  Platform.OS === 'ios' &&
  type === 'TextInput' &&
  ancestors.some((ancestor) => ancestor.type === 'RCTScrollView' && !ancestor.props.onLayout);

function listNodeFaults(node, ancestors) {
  if (typeof node === 'string') {
    return ancestors.at(-1).type === 'Text' ? [] : [`"${node}" is outside a Text`];
  }
  const faults = listStateFaults(node);
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    faults.push(`${getNodeName(node)}: an accessible ancestor hides this control from VoiceOver`);
  }
  if (node.props['aria-live'] && !node.props.accessible) {
    faults.push(`${getNodeName(node)}: Android flattens a live region that is not accessible`);
  }
  if (isCoverableField(node, ancestors)) {
    faults.push(`${getNodeName(node)}: the keyboard can cover this field`);
  }
  const children = node.children ?? [];
  return [...faults, ...children.flatMap((child) => listNodeFaults(child, [...ancestors, node]))];
}

/** `tree` is the result of `toJSON()`. */
export const listNativeFaults = (tree) => [tree].flat().flatMap((node) => listNodeFaults(node, []));
