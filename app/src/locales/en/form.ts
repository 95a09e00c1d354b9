export const form = {
  thisField: 'This field',
  required: '{{field}} can’t be empty.',
  tooShort: '{{field}} needs at least {{min, number}} characters.',
  tooLong: '{{field}} can be at most {{max, number}} characters.',
  choose: '{{field}}: choose one.',
  mustAgree: 'Agree to the notice to continue.',
  mustDiffer: '“{{field}}” must be different from “{{other}}”.',
  email: 'Enter an e-mail address, such as name@example.com.',
  invalid: '{{field}} doesn’t look right.',
  counter: '{{length, number}} / {{max, number}}',
};
