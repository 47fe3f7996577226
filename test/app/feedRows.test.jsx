import { screen } from "@testing-library/react-native";
import { PostGist } from "../../components/posts/PostGist";
import { createMemoryServer, openApp } from "../support/app/openApp";

jest.mock("../../components/posts/PostGist", () => ({ PostGist: jest.fn(() => null) }));

test("neither an arriving message nor a refresh draws an unchanged post again", async () => {
    const server = createMemoryServer();
    const [ada, ben] = [server.addMember(), server.addMember()];
    const chat = ben.respond(ada.post());
    ben.post({ type: "share" });
    const app = await openApp(server, { as: ada });
    await screen.findByText("Six café chairs");
    expect(PostGist).toHaveBeenCalled();
    PostGist.mockClear();

    await app.meanwhile(() => ben.say(chat, "Hello"));
    await app.meanwhile(() => ben.act("withdraw", chat));
    expect(await screen.findByRole("tab", { name: /Chats, \d unread/ })).toBeOnTheScreen();
    expect(PostGist).not.toHaveBeenCalled();
});
