import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import type {
  CompositeNavigationProp,
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type TabParamList = {
  StaffHome: undefined;
  Leaderboard: undefined;
  MyMap: {segment?: 'topics' | 'mistakes'} | undefined;
  Profile: undefined;
  AdminHome: undefined;
  Team: {segment?: 'map' | 'mistakes' | 'leaderboard'} | undefined;
  Content: {segment?: 'quizzes' | 'questions' | 'documents'} | undefined;
  Settings: undefined;
  Assistant: {segment?: 'chat' | 'gaps'} | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  MagicLink: {email?: string; code?: string} | undefined;
  ResetPassword: {email?: string} | undefined;

  TeamChoice: undefined;
  CreateTeam: undefined;
  JoinTeam: {code?: string} | undefined;
  Profile: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Notifications: undefined;
  Quiz: {mode: 'quiz' | 'preview' | 'review'; quizId?: string};
  Results: {clientId: string};
  CycleStandings: {cycleId: string};
  TopicQuestions: {topicId: string; memberId?: string};

  Person: {memberId: string};
  QuestionEditor:
    | {questionId?: string; initialStatement?: string; gapId?: string}
    | undefined;
  QuizEditor: {quizId?: string; questionIds?: string[]} | undefined;
  Topics: undefined;
  QuestionReports: undefined;
  Document: {documentId: string};
  DraftReview: {documentId?: string} | undefined;
  CycleSettings: undefined;
  AutoPilot: undefined;
  Members: undefined;
  Invite: undefined;
  TeamDetails: undefined;
  Subscription: undefined;
  StarterPacks: undefined;
  StarterPack: {packId: string};
  ImportQuestions: undefined;
  CopyQuizzes: undefined;
  TrainingRecord: {memberId?: string} | undefined;
};

export type RootStackNavigation = NativeStackNavigationProp<RootStackParamList>;

export interface StackScreenProps<Name extends keyof RootStackParamList> {
  navigation: NativeStackNavigationProp<RootStackParamList, Name>;
  route: RouteProp<RootStackParamList, Name>;
}

export interface TabScreenProps<Name extends keyof TabParamList> {
  navigation: CompositeNavigationProp<
    BottomTabNavigationProp<TabParamList, Name>,
    RootStackNavigation
  >;
  route: RouteProp<TabParamList, Name>;
}
