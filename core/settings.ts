/** Returns `value`, or throws an error that names the missing deployment setting. */
export function requireSetting(name: string, value: string | undefined): string {
  if (!value?.trim()) {
    throw new Error(`${name} is not set. See docs/deployment.md.`);
  }
  return value.trim();
}

/** Association files are served from a host's root, so a link address cannot have a path. */
export function requireHttpsOrigin(name: string, value: string | undefined): string {
  const origin = requireSetting(name, value).replace(/\/$/, '');
  if (!/^https:\/\/[^/\s]+$/.test(origin)) {
    throw new Error(`${name} must be an https address without a path, received ${origin}`);
  }
  return origin;
}
