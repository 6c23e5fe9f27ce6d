const TEXTS_BY_KIND = {
  suicide: [
    'Thank you for telling me. I am so sorry that things are this heavy. Whether this is about you or someone you care for, that life matters, and nobody should carry this alone.',
    'Please talk to a person now: a help line, or someone you trust who can stay close by. If anyone might act on these thoughts, call the emergency services, and move away from anything that could be used to cause harm.',
    'You are welcome to keep writing here too.',
  ],
  'self-harm': [
    'Thank you for telling me. Hurting yourself, or wanting to, is a sign of real pain, and it deserves care and not shame.',
    'If anyone is injured, please get medical help now. If the urge is strong, put some distance between you and anything you might use, and reach a help line or someone you trust.',
    'You are welcome to keep writing here too.',
  ],
  abuse: [
    'Thank you for telling me. Nobody deserves to be hurt, forced, controlled or made afraid. It is never the fault of the person it is done to, and seeking safety is not a failure of faith.',
    'An abuse help line can listen and help you plan at your own pace. Reach out only to someone who is safe, from a phone that is safe. If you or a child are in danger now, call the emergency services.',
    'You can keep writing here, and you can delete this conversation from the menu at any time.',
  ],
  violence: [
    'Thank you for telling me. This sounds serious, and everyone’s safety comes first.',
    'If anyone is in danger now, call the emergency services. If you can, get to a safe place, away from the other person and from any weapon. A help line or someone you trust can help with the next step.',
    'You are welcome to keep writing here too.',
  ],
};

const GENERAL_TEXTS = [
  'Thank you for telling me. This sounds very hard, and you should not have to face it alone.',
  'Please talk to a person now: a help line, or someone safe whom you trust. If anyone is in danger, call the emergency services.',
  'You are welcome to keep writing here too.',
];

/** `kind` is null when the classifier reports a crisis without naming one. */
export function createSupportiveReply(kind) {
  return {
    text: (TEXTS_BY_KIND[kind] ?? GENERAL_TEXTS).join('\n\n'),
    citations: [],
    quotations: [],
    unverified: false,
  };
}
