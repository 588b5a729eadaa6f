.frame {
  position: relative;
  container-type: size;
  height: clamp(14rem, min(100dvh - 24rem, 70vw), 50rem);
  border-radius: 6px;
  background: var(--wall);

  & img {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 100cqw;
    height: 100cqh;
    object-fit: contain;
    translate: -50% -50%;
  }

  & img[data-sideways='true'] {
    width: 100cqh;
    height: 100cqw;
  }
}
