import ScrollViewMock from "@react-native/jest-preset/jest/mocks/ScrollView";

const PHONE_SCREEN = { x: 0, y: 0, width: 390, height: 844 };

/** React Native's own mock, except that it reports a size, without which a list draws no rows. */
export default class ScrollView extends ScrollViewMock {
    componentDidMount() {
        this.layoutTimer = setTimeout(() =>
            this.props.onLayout?.({ nativeEvent: { layout: PHONE_SCREEN }, persist() {} }),
        );
    }

    componentWillUnmount() {
        clearTimeout(this.layoutTimer);
    }
}
