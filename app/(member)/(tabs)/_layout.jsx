import { Tabs } from "expo-router/js-tabs";
import { Screen } from "../../../components/kit";
import { UpdatesBell } from "../../../components/notices/UpdatesBell";
import { SearchTile } from "../../../components/search/SearchTile";
import { FloatingTabBar, TAB_BAR_COVER } from "../../../components/shell/FloatingTabBar";
import { Masthead } from "../../../components/shell/Masthead";
import { BottomRoomProvider } from "../../../context/BottomRoomContext";
import { useUnreadCount } from "../../../hooks/useUnreadCount";

export default function MemberTabs() {
    const unread = useUnreadCount();
    return (
        <Screen>
            <Masthead>
                <SearchTile />
                <UpdatesBell />
            </Masthead>
            <BottomRoomProvider covered={TAB_BAR_COVER}>
                <Tabs
                    screenOptions={{ headerShown: false }}
                    tabBar={(props) => <FloatingTabBar {...props} />}
                >
                    <Tabs.Screen name="index" options={{ title: "Home", icon: "home", tone: "accent" }} />
                    <Tabs.Screen
                        name="chats"
                        options={{ title: "Chats", icon: "chatbubbles", tone: "purple", tabBarBadge: unread }}
                    />
                    <Tabs.Screen
                        name="activity"
                        options={{ title: "Activity", icon: "albums", tone: "green" }}
                    />
                    <Tabs.Screen
                        name="profile"
                        options={{ title: "Profile", icon: "person", tone: "amber" }}
                    />
                </Tabs>
            </BottomRoomProvider>
        </Screen>
    );
}
