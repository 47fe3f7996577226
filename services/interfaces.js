/**
 * What an entry point hands to the app as its `services`. Screens know only these shapes.
 *
 * @typedef {object} Api The REST API.
 * @property {(method: string, path: string, options?: RequestOptions) => Promise<any>} request
 *   Resolves with the reply's body, or null when there is none. Rejects with an `ApiError`.
 * @property {(session: {token: string, onLapse: () => void} | null) => void} setSession
 *   Signs later requests. `onLapse` is called when the server no longer knows the token.
 *
 * @typedef {object} RequestOptions
 * @property {object} [body]
 * @property {{uri: string, onProgress: (share: number) => void}} [photo] A file to send in place of a body.
 * @property {string} [idempotencyKey] Makes a repeated create return the first result.
 * @property {{type: string, append: (bytes: Uint8Array) => void}} [file] Takes a reply of that media type.
 * @property {number} [timeout] In milliseconds.
 *
 * @typedef {object} Chat The live link. Once connected, it keeps itself up until `disconnect`.
 * @property {(token: string) => void} connect
 * @property {() => void} disconnect
 * @property {(frame: object) => void} send Does nothing while the link is down.
 * @property {() => void} wake Reconnects now if the link is down, and tests it if it seems up.
 * @property {(event: "open" | "close" | "frame" | "lapse", listener: Function) => Unsubscribe} on
 *
 * @typedef {object} Notifier Optional. Without one, badges and open screens still follow the live link.
 * @property {() => Promise<void>} register Called each time a member's session starts.
 * @property {(handler: (notice: Notice) => void) => Unsubscribe} onReceive
 *
 * @typedef {object} Notice
 * @property {"responses" | "messages" | "nearbyHelp"} topic The member's toggle that governs it.
 * @property {string} title
 * @property {string} body
 * @property {string} href The screen that it is about.
 *
 * @typedef {object} Connectivity
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} onChange
 * @property {(listener: () => void) => Unsubscribe} onForeground
 * @property {() => void} recheck
 *
 * @typedef {object} Keychain Holds the session's token.
 * @property {() => Promise<string | null>} read
 * @property {(token: string) => Promise<void>} write
 * @property {() => Promise<void>} clear
 *
 * @typedef {object} Storage AsyncStorage's `getAllKeys`, `getItem`, `multiGet`, `setItem` and `multiRemove`.
 *
 * @typedef {object} Passkeys Optional. The phone's own prompts, which take and give WebAuthn's JSON forms.
 * @property {(options: object) => Promise<{credential: object} | {failure: string}>} create
 * @property {(options: object) => Promise<{credential: object} | {failure: string}>} get
 *   `failure` is "cancelled", "noneFound", "alreadyAdded" or "unavailable".
 * @property {string} [deviceName] Names a new passkey in the member's list.
 *
 * @typedef {(url: string) => Promise<unknown>} OpenUrl Shows a web page in the phone's browser.
 *
 * @typedef {(text: string) => Promise<string>} Sha256 The digest, in hexadecimal.
 *
 * @typedef {object} Haptics
 * @property {() => void} tap
 * @property {() => void} success
 *
 * @typedef {object} Location Where the phone is.
 * @property {() => Promise<{lat: number, lng: number, isApproximate: boolean} | {failure: string}>} locate
 *   Asks for permission first. `failure` is "refused", "refusedForGood" or "unavailable".
 * @property {() => string | undefined} country The two-letter code of the phone's region setting.
 * @property {() => string | null} currency The three-letter code of that region's currency.
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} PhotoPicker
 * @property {(source: "camera" | "library", limit: number) => Promise<{shots: Shot[]} | {failure: string}>} pick
 *   Cancelling gives no shots. The failures are those of `Location`.
 * @property {() => Promise<{shots: Shot[]}>} recover What was picked while Android had stopped the app.
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {{uri: string, mimeType?: string}} Shot
 *
 * @typedef {object} PhotoFiles Each member's unsent photos, kept where they outlive a restart.
 * @property {(ownerId: string, id: string, shot: Shot) => Promise<void>} keep Shrinks it first.
 * @property {(ownerId: string, id: string) => Promise<string | null>} locate A uri, good until the app stops.
 * @property {(ownerId: string) => Promise<string[]>} list
 * @property {(ownerId: string, id: string) => Promise<void>} remove
 * @property {(spared: {except?: string}) => Promise<void>} wipe
 *
 * @typedef {object} PhotoCache The server's photos. One that has been shown can be shown again offline.
 * @property {(url: string, headers: object) => Promise<object>} sourceOf An Image's `source`.
 * @property {() => Promise<unknown>} clear
 *
 * @typedef {object} MapSurfaceProps The props of `MapSurface`, a map that fills its parent. A build may have none.
 * @property {{current: {moveTo: (view: MapViewpoint) => void}}} ref
 * @property {MapViewpoint} view Where the map last came to rest, and where a new one starts.
 * @property {object} palette
 * @property {{lat: number, lng: number, radiusKm: number}} [circle]
 * @property {{key: string, lat: number, lng: number, mark: object, label?: string, onPress?: Function}[]} markers
 *   Each `mark` is an element, drawn again when its `key` changes. One that can be pressed has a `label`.
 * @property {(view: MapViewpoint) => void} onViewChange Called when the map comes to rest.
 * @property {() => void} [onPress]
 *
 * @typedef {{lat: number, lng: number, zoom: number}} MapViewpoint
 *
 * @typedef {Function} DateTimeInput The component inside the kit's DateTimeField, which lists its props.
 *
 * @typedef {(link: {title: string, message: string, url: string}) => Promise<unknown>} Share
 *   Opens the share sheet. Closing it without sharing is no failure.
 *
 * @typedef {object} Files
 * @property {(file: {name: string, type: string}) => OutgoingFile} create
 * @property {() => void} clear Removes the app's own copy of the last one.
 *
 * @typedef {object} OutgoingFile
 * @property {(bytes: Uint8Array) => void} append
 * @property {() => Promise<void>} offer Lets the member keep it, or send it on. Backing out is no failure.
 *
 * @typedef {() => void} Unsubscribe
 */
