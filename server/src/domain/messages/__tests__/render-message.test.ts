import { describe, expect, it } from 'vitest';
import { ALERT_CAUSES, MESSAGE_KINDS } from '../../enums.ts';
import { renderMessage } from '../index.ts';
import { buildContent } from '../../../../test/support/message-content.factory.ts';

describe.each(MESSAGE_KINDS)('the %s message', kind => {
  it("leads with the traveller's name", () => {
    expect(renderMessage(buildContent(kind)).text).toMatch(/^Maya/);
  });

  it("states its time in the journey's time zone", () => {
    expect(
      renderMessage(buildContent(kind, { timeZone: 'Europe/Helsinki' })).text,
    ).toContain('at 00:41');
  });
});

describe('the start message', () => {
  const content = buildContent('start');
  const { text } = renderMessage(content);

  it('gives the destination', () => {
    expect(text).toContain('Parque Santa Catalina');
  });

  it('gives the link with no adjacent punctuation', () => {
    expect(text.split(/\s/)).toContain(content.shareUrl);
  });

  it('explains STOP', () => {
    expect(text).toContain('Reply STOP');
  });
});

describe('the alert message', () => {
  it('gives the cause, what to do, the position, the link and the battery level', () => {
    const content = buildContent('alert');

    expect(renderMessage(content).text.split('\n')).toEqual([
      'Maya may need help. Alert at 22:41: they stopped moving and did not answer a check-in.',
      "Call them now on +447700900123. If they don't answer, call your local emergency number.",
      'Last known location: 28.14123, -15.43013 (within 12 m, 8 sec old)',
      `Map: ${content.shareUrl}`,
      'Phone battery: 18%',
      'Waylight has not contacted emergency services.',
    ]);
  });

  it('words each cause differently', () => {
    const texts = ALERT_CAUSES.map(
      cause => renderMessage(buildContent('alert', { cause })).text,
    );

    expect(new Set(texts).size).toBe(ALERT_CAUSES.length);
  });

  it.each([
    ['2027-01-07T22:40:00Z', '0 sec old'],
    ['2027-01-07T22:41:51Z', '59 sec old'],
    ['2027-01-07T22:41:52Z', '1 min old'],
    ['2027-01-07T22:51:00Z', '10 min old'],
  ])(
    'labels the position of an alert at %s as %s',
    (composedAt, expectedAge) => {
      expect(
        renderMessage(buildContent('alert', { composedAt })).text,
      ).toContain(`, ${expectedAge})`);
    },
  );

  it('says so when the position and the battery level are unknown', () => {
    const { text } = renderMessage(
      buildContent('alert', { position: null, batteryLevel: null }),
    );

    expect(text).toContain('Last known location: unknown');
    expect(text).toContain('Phone battery: unknown');
  });

  it('shows an empty battery as 0%', () => {
    expect(
      renderMessage(buildContent('alert', { batteryLevel: 0 })).text,
    ).toContain('Phone battery: 0%');
  });

  it('links to the coordinates when there is no share link', () => {
    expect(
      renderMessage(buildContent('alert', { shareUrl: null })).text,
    ).toMatch(/Map: https:\S+=28\.14123,-15\.43013\n/);
  });
});

describe('the arrival message', () => {
  it('says that the traveller arrived safely', () => {
    expect(renderMessage(buildContent('arrived')).text).toContain(
      'Maya arrived safely at Parque Santa Catalina',
    );
  });

  it('speaks of the phone, and not of safety, after an automatic arrival', () => {
    const { text } = renderMessage(
      buildContent('arrived', { isAutomatic: true }),
    );

    expect(text).toContain("Maya's phone reached Parque Santa Catalina");
    expect(text).not.toMatch(/safe/i);
  });

  it.each([false, true])(
    'includes the selfie link when isAutomatic is %s',
    isAutomatic => {
      const selfieUrl = 'https://waylight.test/s/token';

      expect(
        renderMessage(
          buildContent('arrived', { isAutomatic, selfieUrl }),
        ).text.split(' '),
      ).toContain(selfieUrl);
    },
  );
});

describe('the ended message', () => {
  it('says "journey ended" with no location', () => {
    expect(renderMessage(buildContent('ended')).text).toBe(
      "Maya's journey ended at 22:41. Their location is no longer shared.",
    );
  });

  it('mentions an unresolved alert and says to call', () => {
    const { text } = renderMessage(
      buildContent('ended', { hasUnresolvedAlert: true }),
    );

    expect(text).toMatch(
      /alert was still open.*Call them now on \+447700900123/,
    );
  });
});

describe('user text', () => {
  it.each(['{time}', '{{2}}', "$& $' $1"])(
    'keeps the name %s as it is',
    travellerName => {
      const { text } = renderMessage(buildContent('ended', { travellerName }));

      expect(text).toContain(`${travellerName}'s journey ended at 22:41.`);
    },
  );

  it('removes a direction override, which would reverse the text after the name', () => {
    expect(
      renderMessage(buildContent('alert', { travellerName: 'Maya\u202e' }))
        .text,
    ).toMatch(/^Maya may need help/);
  });

  it('has a subject when the traveller has no name', () => {
    expect(
      renderMessage(buildContent('alert', { travellerName: '' })).text,
    ).toMatch(/^Someone who trusts you may need help/);
  });
});
