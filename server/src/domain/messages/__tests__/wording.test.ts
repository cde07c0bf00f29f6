import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { buildContent } from '../../../../test/support/message-content.factory.ts';
import { getTemplateBody } from '../../../../test/support/whatsapp-stub.ts';
import { MAX_NAME_LENGTH, MAX_PLACE_LABEL_LENGTH } from '../../limits.ts';
import { renderMessage } from '../index.ts';
import { MESSAGE_WORDINGS, type TemplateName } from '../wording.ts';

const TEMPLATES = (Object.keys(MESSAGE_WORDINGS) as TemplateName[]).map(
  name => ({ name, body: getTemplateBody(name) }),
);

describe.each(TEMPLATES)('the WhatsApp template $name', ({ body }) => {
  const variables = body.match(/\{\{\d+\}\}/g) ?? [];

  it('begins and ends with fixed words', () => {
    expect(body).not.toMatch(/^\W*\{\{|\}\}\W*$/);
  });

  it('numbers its variables in sequence', () => {
    expect(variables).toEqual(
      variables.map((_variable, index) => `{{${index + 1}}}`),
    );
  });

  it('has no adjacent variables', () => {
    expect(body).not.toMatch(/\}\}\s*\{\{/);
  });

  it('has more than three fixed words for each variable', () => {
    const fixedWords = body.split(/\s+/).filter(word => !word.includes('{{'));

    expect(fixedWords.length).toBeGreaterThan(3 * variables.length);
  });
});

it("fits WhatsApp's 1,024 characters with the longest name and destination", () => {
  const travellerName = '🦊'.repeat(MAX_NAME_LENGTH);
  const destinationLabel = '🏠'.repeat(MAX_PLACE_LABEL_LENGTH);

  const { text } = renderMessage(
    buildContent('start', { travellerName, destinationLabel }),
  );

  expect(`Waylight: ${text}`.length).toBeLessThanOrEqual(1024);
});

it('has the templates that docs/messaging.md lists', () => {
  const manual = readFileSync(
    new URL('../../../../../docs/messaging.md', import.meta.url),
    'utf8',
  );

  const documentedTemplates = [
    ...manual.matchAll(
      /`(?<name>waylight_\w+)`\n\n```text\n(?<body>[^`]+)\n```/g,
    ),
  ];

  expect(documentedTemplates.map(match => ({ ...match.groups }))).toEqual(
    TEMPLATES,
  );
});
