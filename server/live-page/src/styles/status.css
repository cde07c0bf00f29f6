.summary {
  display: grid;
  gap: 12px;
}

.status {
  display: grid;
  justify-items: start;
  gap: 6px;
  padding: var(--gutter) var(--gutter) 0;

  h1 {
    font: var(--font-title);
    letter-spacing: -0.01em;
    text-wrap: balance;
  }
}

[data-status='loading'] .status h1 {
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 500;
}

.status-detail {
  color: var(--text-secondary);
}

.badge {
  margin-bottom: 4px;
  padding: 4px 12px;
  border-radius: 1.1em;
  background: var(--tone-tint);
  color: var(--tone-text);
  font: var(--font-caption);
  font-weight: 700;
}

:is([data-status='active'], [data-status='checkInPending']) .badge::before {
  content: '';
  display: inline-block;
  width: 0.62em;
  height: 0.62em;
  margin-right: 0.5em;
  border-radius: 50%;
  background: currentcolor;
}

[data-status='escalated'] .status {
  padding-block: 16px;
  border-radius: var(--sheet-radius) var(--sheet-radius) 0 0;
  background: var(--danger-banner);
  color: var(--on-fill);

  .badge {
    background: var(--on-fill);
    color: var(--danger-banner);
  }

  .status-detail {
    color: inherit;
  }
}

.update-time {
  padding: 8px var(--gutter) 0;
  color: var(--text-muted);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;

  /* Beside the badge, when both fit. */
  @container (min-width: 20rem) {
    position: absolute;
    top: var(--gutter);
    right: 0;
    padding-top: 4px;
  }
}

.notice,
.countdown {
  padding: 12px 14px;
  border-radius: var(--card-radius);
  background: var(--tone-tint);
  color: var(--tone-text);
  font: var(--font-caption);

  strong {
    font: var(--font-body);
    font-weight: 700;
  }
}

.notice {
  display: flex;
  gap: 10px;

  .summary & {
    margin-inline: var(--gutter);
  }
}

.illustration {
  display: grid;
  place-items: center;
  width: 120px;
  height: 120px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone-text);

  .icon {
    width: 52px;
    height: 52px;
  }
}

.arrival-mark,
.street-scene .post {
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.arrival-mark {
  stroke-width: 7;
  stroke-dasharray: 1 2;
  animation: draw-stroke 500ms 150ms ease-out backwards;
}

.street-scene {
  width: 168px;
  height: 168px;
  background: var(--primary-tint);
  fill: var(--primary-text);

  .buildings {
    opacity: 0.14;
  }

  .ground {
    opacity: 0.26;
  }

  .beam {
    fill: var(--accent);
    opacity: 0.3;
  }

  .bulb {
    fill: var(--accent);
  }

  .post {
    stroke-width: 3;
  }

  .shade {
    fill: currentcolor;
  }
}

@keyframes draw-stroke {
  from {
    stroke-dashoffset: 1.1;
  }
}
