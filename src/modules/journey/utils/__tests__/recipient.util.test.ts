import { buildRecipient } from '../../../../../test/factories/journey.factory';
import { formatRecipientNames, summarizeDelivery } from '../recipient.util';

describe('summarizeDelivery', () => {
  it.each([
    [['delivered'], 'Link delivered'],
    [['delivered', 'delivered'], 'Link delivered to everyone'],
    [['delivered', 'sent'], 'Link sent to everyone'],
    [['delivered', 'queued'], 'Link is being sent'],
    [['queued', 'failed'], "Link didn't reach Mum"],
    [['failed', 'failed'], "Link didn't reach 2 people"],
    [[], 'Nobody can get your messages'],
  ] as const)('summarizes %j as "%s"', (statuses, expectedText) => {
    const recipients = statuses.map(lastMessageStatus =>
      buildRecipient({ lastMessageStatus }),
    );

    expect(summarizeDelivery(recipients).text).toBe(expectedText);
  });

  it('names the latest message', () => {
    expect(
      summarizeDelivery([buildRecipient({ lastMessageKind: 'resolved' })]).text,
    ).toBe("“I'm safe” delivered");
  });
});

describe('formatRecipientNames', () => {
  it('lists short names', () => {
    expect(formatRecipientNames([{ name: 'Mum' }, { name: 'Jo' }])).toBe(
      'Mum and Jo',
    );
  });

  it('counts names that would not fit', () => {
    expect(formatRecipientNames(Array(10).fill({ name: 'A'.repeat(40) }))).toBe(
      '10 people',
    );
  });
});
