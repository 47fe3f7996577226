import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { fill, press, pressLast } from "../support/app/gestures";
import { holdNextReply } from "../support/app/lostReply";
import { createMemoryServer, openApp } from "../support/app/openApp";
import { fillAll, SWAP_INPUTS } from "../support/app/postForm";

let server, app, deliverReply;

beforeEach(() => {
    server = createMemoryServer();
});

const takesTouches = (node) =>
    !node || (StyleSheet.flatten(node.props.style)?.pointerEvents !== "none" && takesTouches(node.parent));

describe("while Publish waits for its reply", () => {
    beforeEach(async () => {
        app = await openApp(server, { as: server.addMember(), url: "/post/new" });
        await fillAll(SWAP_INPUTS);
        expect(takesTouches(screen.getByLabelText("Title"))).toBe(true);
        deliverReply = holdNextReply(server);
        await press("Publish");
    });

    test("the form takes no change that the post would then lack", () => {
        expect(takesTouches(screen.getByLabelText("Title"))).toBe(false);
    });

    test("a member who has begun another post keeps it, and is told of the first", async () => {
        await press("Back");
        await press("Create post");
        await press("Discard draft");
        await pressLast("Discard");
        await fill("Title", "Spare cups");

        await app.meanwhile(deliverReply);
        expect(screen.getByText("Post published")).toBeOnTheScreen();
        await app.restart({ url: "/post/new" });
        expect(screen.getByLabelText("Title")).toHaveDisplayValue("Spare cups");
    });
});

test("a slow profile save does not close the screen that the member has moved on to", async () => {
    app = await openApp(server, { as: server.addMember(), url: "/profile" });
    await press("Edit profile");
    await fill("Your name", "Ada O.");
    deliverReply = holdNextReply(server);
    await press("Save");
    await press("Back");
    await pressLast("Discard");
    await press("Notifications");

    await app.meanwhile(deliverReply);
    expect(app.pathname()).toBe("/screens/notifications");
});
