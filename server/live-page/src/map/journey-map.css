.position-marker,
.destination-marker {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
}

.position-marker {
  --marker-color: 12 116 168;
  width: 22px;
  height: 22px;
  background: rgb(var(--marker-color));
  box-shadow:
    0 1px 4px rgb(15 23 42 / 35%),
    0 0 0 10px rgb(var(--marker-color) / 20%);
}

.position-marker.is-alerting {
  --marker-color: 220 38 38;
}

.destination-marker {
  width: 34px;
  height: 34px;
  background: #f4c24b center / 16px no-repeat;
  box-shadow: 0 2px 6px rgb(15 23 42 / 35%);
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
