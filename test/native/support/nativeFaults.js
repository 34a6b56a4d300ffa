// Finds what a browser accepts in a rendered tree but a phone does not.

const isControl = ({ type, props }) =>
  type === 'TextInput' || (props.accessible && Boolean(props.onClick));

const getNodeName = ({ type, props }) => props.accessibilityLabel ?? props['aria-label'] ?? type;

// Android throws on a state of another type, such as the 0 or 1 that SQLite returns.
function listStateFaults(node) {
  return Object.entries(node.props.accessibilityState ?? {})
    .filter(([, value]) => ![true, false, null, undefined].includes(value))
    .map(([name, value]) => `${getNodeName(node)}: state ${name} is ${value}, not a boolean`);
}

function listNodeFaults(node, ancestors) {
  if (typeof node === 'string') {
    return ancestors.at(-1).type === 'Text' ? [] : [`"${node}" is outside a Text`];
  }
  const faults = listStateFaults(node);
  if (isControl(node) && ancestors.some(({ props }) => props.accessible)) {
    faults.push(`${getNodeName(node)}: an accessible ancestor hides this control from VoiceOver`);
  }
  const children = node.children ?? [];
  return [...faults, ...children.flatMap((child) => listNodeFaults(child, [...ancestors, node]))];
}

/** `tree` is the result of `toJSON()`. */
export const listNativeFaults = (tree) => [tree].flat().flatMap((node) => listNodeFaults(node, []));
