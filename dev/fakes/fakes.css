.phone .fake-map,
.phone .camera-image {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  isolation: isolate;
}
