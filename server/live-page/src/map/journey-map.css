.position-marker::after,
.destination-marker {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  box-shadow: 0 1px 5px rgb(15 23 42 / 35%);
}

.position-marker {
  --marker-color: #0c74a8;
  --accuracy-color: 27 155 215;
  position: relative;
  width: 22px;
  height: 22px;
}

.position-marker.is-stale {
  --marker-color: #64748b;
  --accuracy-color: 100 116 139;
}

.position-marker.is-alerting {
  --marker-color: #dc2626;
  --accuracy-color: 220 38 38;
}

/* The accuracy circle is part of the marker, so that one animation moves both. */
.position-marker::before {
  content: '';
  position: absolute;
  top: 50%;
  left: 50%;
  width: max(44px, var(--accuracy-diameter));
  aspect-ratio: 1;
  border-radius: 50%;
  background: rgb(var(--accuracy-color) / 24%);
  box-shadow: inset 0 0 0 1px rgb(var(--accuracy-color) / 40%);
  transform: translate(-50%, -50%);
  pointer-events: none;
}

.position-marker::after {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--marker-color);
}

.destination-marker {
  width: 34px;
  height: 34px;
  background: #f4c24b center / 16px no-repeat;
}

.destination-marker.is-flag {
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath fill='%230F172A' d='M2.5 2q2.5-1.3 5.5 0t6 0v7.5q-3 1.3-6 0-2-.8-4-.4V15H2.5z'/%3E%3C/svg%3E");
}

.destination-marker.is-home {
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath fill='%230F172A' d='M8 1 .5 8h2v6.5h4V10h3v4.5h4V8h2z'/%3E%3C/svg%3E");
}

.maplibregl-map .maplibregl-ctrl-bottom-right {
  bottom: var(--map-bottom-inset);
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  margin: 4px 8px;
  padding: 0 5px;
  border-radius: 6px;
  background: light-dark(rgb(255 255 255 / 85%), rgb(11 18 32 / 85%));
  color: light-dark(#475569, #b6c2d4);
  font-size: 10px;
  line-height: 15px;
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
}
