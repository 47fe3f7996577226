import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { shots } from "../support/app/fakePhotos";
import { button, fill, press, pressLast } from "../support/app/gestures";
import { apiError, createMemoryServer, openApp, passTime } from "../support/app/openApp";
import { fillAll, SWAP_INPUTS } from "../support/app/postForm";

let server, ada, ben;

beforeEach(() => {
    server = createMemoryServer();
    [ada, ben] = [server.addMember(), server.addMember({ businessName: "Ben's Bikes" })];
});

const openForm = () => openApp(server, { as: ada, url: "/post/new" });
const uploadCount = () => server.requests.filter(({ path }) => path === "/photos").length;
const filesOn = (app) => [...app.services.photoFiles.paths];
const uploadAs = (member) => member.request("POST", "/photos").url;
const images = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props);

async function pick(app, opener, result = shots(1), source = "Choose from library") {
    app.services.photoPicker.pick.mockReturnValueOnce(Promise.resolve(result));
    await press(opener);
    await press(source);
}

describe("a post's photos", () => {
    test("outlive a failure and a restart, and only the missing one is sent again", async () => {
        const app = await openForm();
        await fillAll(SWAP_INPUTS);
        await pick(app, "Add photos", shots(2));
        const mend = server.reply("POST /photos", apiError("unavailable"));
        await pick(app, "Add photos");
        await press("Publish");
        expect(button("Retry")).toBeEnabled();
        expect(button("Not sent. Upload photo 3 again")).toBeOnTheScreen();

        mend();
        const before = uploadCount();
        await app.restart({ url: "/post/new" });
        await press("Publish");
        expect(uploadCount()).toBe(before + 1);
        expect(server.db.posts[0].photoUrls).toEqual([...server.db.photos.keys()]);
        expect(filesOn(app)).toEqual([]);
    });

    test("show their progress", async () => {
        server.reply("POST /photos", ({ photo }) => new Promise(() => photo.onProgress(0.4)));
        await pick(await openForm(), "Add photos");
        expect(screen.getByRole("progressbar", { name: "Uploading photo 1" })).toHaveAccessibilityValue({
            now: 40,
        });
    });

    test("are uploaded again if they were swept away", async () => {
        await pick(await openForm(), "Add photos");
        await fillAll(SWAP_INPUTS);
        server.db.photos.clear();
        await press("Publish");
        expect([uploadCount(), server.db.posts[0].photoUrls.length]).toEqual([2, 1]);
    });

    test("stop at five, and one that is removed leaves the phone", async () => {
        const app = await openForm();
        await pick(app, "Add photos", shots(6));
        expect(screen.getByText(/wasn't room/)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Choose from library" })).toBeNull();
        expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
        await press("Remove photo 2");
        expect(filesOn(app)).toHaveLength(4);
    });

    test("are used again by Post again, with no upload", async () => {
        const post = ada.post({ photoUrls: [uploadAs(ada)] });
        await openApp(server, { as: ada, url: `/post/new?from=${post.id}` });
        await press("Publish");
        expect(server.db.posts.map(({ photoUrls }) => photoUrls)).toEqual([post.photoUrls, post.photoUrls]);
        expect(uploadCount()).toBe(0);
    });

    test("show on the card, small and signed, and open on the whole screen", async () => {
        const post = ben.post({ photoUrls: [uploadAs(ben), uploadAs(ben)] });
        await openApp(server, { as: ada });
        await screen.findByText(post.title);
        await passTime();
        const uri = `https://goodturn.example${post.photoUrls[0].split("#")[0]}?size=small`;
        expect(images()).toMatchObject([
            {
                source: { uri, headers: { Authorization: `Bearer ${ada.token}` } },
                placeholder: { thumbhash: expect.any(String) },
            },
        ]);

        await press(new RegExp(post.title));
        await press("Photo 2 of 2");
        expect(button("Next photo")).toBeDisabled();
        expect(button("Previous photo")).toBeEnabled();
    });
});

describe("the camera", () => {
    test("once refused for good, leads to the phone's settings", async () => {
        const app = await openForm();
        await pick(app, "Add photos", { failure: "refusedForGood" }, "Take a photo");
        await press("Open settings");
        expect(app.services.photoPicker.openSettings).toHaveBeenCalled();
    });

    test("loses no shot if the app is killed behind it", async () => {
        const app = await openForm();
        await pick(app, "Add photos", new Promise(() => {}), "Take a photo");
        app.services.photoPicker.recover.mockResolvedValueOnce(shots(1));
        await app.restart({ url: "/post/new" });
        expect(button("Remove photo 1")).toBeOnTheScreen();
    });
});

describe("a photo message", () => {
    const sentKinds = () => server.db.conversations[0].messages.map(({ kind }) => kind);
    const openChat = () => openApp(server, { as: ada, url: `/chat/${ben.respond(ada.post()).id}` });

    async function sendWithText(app) {
        await pick(app, "Add a photo");
        await fill("Message", "This is the one");
        await press("Send");
    }

    test("written offline survives a kill, and keeps its place", async () => {
        const first = await openChat();
        await first.setOnline(false);
        await sendWithText(first);
        const app = await first.restart({ url: first.pathname() });
        expect(filesOn(app)).toHaveLength(1);

        await app.setOnline(true);
        expect([sentKinds(), uploadCount(), filesOn(app)]).toEqual([["photo", "text"], 1, []]);
    });

    test("whose upload was swept away is uploaded again", async () => {
        const mend = server.reply("FRAME /message", apiError("unavailable"));
        await sendWithText(await openChat());
        server.db.photos.clear();
        mend();
        await passTime(10_000);
        expect([sentKinds(), uploadCount()]).toEqual([["photo", "text"], 2]);
    });

    test("past the daily limit fails with the reason, and holds nothing up", async () => {
        server.reply("POST /photos", apiError("rate_limited", "Too many photos.", { retryAfter: 7200 }));
        await sendWithText(await openChat());
        expect(await screen.findByText("Too many photos. Try again in 2 hours.")).toBeOnTheScreen();
        expect(sentKinds()).toEqual(["text"]);
    });
});

test("a profile photo is saved, and can be removed", async () => {
    const app = await openApp(server, { as: ada, url: "/screens/edit-profile" });
    await pick(app, "Add photo");
    await press("Save");
    expect([ada.request("GET", "/members/me").photoUrl]).toEqual([...server.db.photos.keys()]);
    expect(filesOn(app)).toEqual([]);

    await app.restart({ url: "/screens/edit-profile" });
    await press("Remove photo");
    await press("Save");
    expect(ada.request("GET", "/members/me").photoUrl).toBeNull();
});

test("signing out wipes unsent photos and the image cache", async () => {
    const app = await openForm();
    await pick(app, "Add photos");
    await app.restart({ url: "/profile" });
    expect(filesOn(app)).toHaveLength(1);
    await press("Sign out");
    await pressLast(/Sign out/);
    expect(filesOn(app)).toEqual([]);
    expect(app.services.photoCache.clear).toHaveBeenCalled();
});
